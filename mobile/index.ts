import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import { createElement } from 'react';
import { App } from './App';
import { i18n } from '@/locales';
import { defineBackgroundWork } from '@/services/device/backgroundTask';
import { createDeviceServices } from '@/services/deviceServices';

i18n.locale = getLocales()[0].languageTag;

const services = createDeviceServices();
defineBackgroundWork(services);
registerRootComponent(() => createElement(App, { services }));
