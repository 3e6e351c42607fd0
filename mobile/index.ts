import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { defineBackgroundWork } from '@/services/device/backgroundTask';
import { createDeviceServices } from '@/services/deviceServices';

const services = createDeviceServices();
defineBackgroundWork(services);
registerRootComponent(() => createElement(App, { services }));
