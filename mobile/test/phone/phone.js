import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { homeRecords, storedEntries } from '../../../test-support/records';
import { App } from '../../App';
import { createDeviceServices } from '../../src/services/deviceServices';

/** In small steps, so that React draws between one timer and the next. */
export async function wait(ms = 800) {
  for (let left = ms; left > 0; left -= 100)
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 100)));
}

export const storeHome = (plan, settings) =>
  AsyncStorage.multiSet(storedEntries(homeRecords(plan), settings));

export async function openApp(plan, { settings, services = createDeviceServices() } = {}) {
  if (plan) await storeHome(plan, settings);
  render(<App services={services} />);
  await wait(200);
  return services;
}

export const button = (name) => screen.getByRole('button', { name });
export const box = (name) => screen.getByRole('checkbox', { name });

export async function tap(element, ms) {
  fireEvent.press(element);
  await wait(ms);
}

export async function press(...names) {
  for (const name of names) await tap(button(name));
}

export const openSettings = () => tap(screen.getByRole('tab', { name: 'Settings' }));

export async function changeAppState(status) {
  AppState.currentState = status;
  const listening = AppState.addEventListener.mock;
  const listeners = listening.calls.filter(
    ([event], index) => event === 'change' && listening.results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => listeners.forEach(([, listener]) => listener(status)));
}

/** Leaves the app, lets `meanwhile` happen with no timer running, and comes back. */
export async function leaveAndReturn(meanwhile) {
  await changeAppState('background');
  await meanwhile?.();
  await changeAppState('active');
  await wait();
}
