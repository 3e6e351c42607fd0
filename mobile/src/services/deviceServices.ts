import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { serverAddress } from '@/api/address';
import { createHouseholdsApi } from '@/api/households';
import { createServices, type Services } from './createServices';
import { deviceLocales } from './device/locales';
import { newId } from './device/newId';
import { spareFile } from './device/spareFile';
import { notifier } from './reminders/notifier';

export function createDeviceServices(): Services {
  const address = serverAddress();
  return createServices({
    storage: AsyncStorage,
    spareFile,
    notifier,
    locales: deviceLocales,
    isInFront: () => AppState.currentState !== 'background',
    api: address === null ? null : createHouseholdsApi(address),
    serverAddress: address,
    now: () => new Date(),
    newId,
  });
}
