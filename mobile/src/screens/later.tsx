import { type ComponentProps, type ComponentType, useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useServices } from '@/context/ServicesContext';
import { afterPaint } from '@/services/afterPaint';
import { keepTrying } from '@/services/keepTrying';

type Parts = typeof import('./laterParts');

const loaded = createStore<Parts | null>(() => null);

/** Loads the rest of the app as soon as the first screen has been painted. */
export function useLaterParts(): void {
  const { language, prepareNetwork } = useServices();
  useEffect(() => {
    async function load() {
      const [parts] = await Promise.all([import('./laterParts'), language.follow()]);
      loaded.setState(parts, true);
      parts.prepareDates();
      await prepareNetwork();
      parts.keepAppOffline();
    }
    let stopTrying = () => {};
    const cancel = afterPaint(() => (stopTrying = keepTrying(load)));
    return () => {
      cancel();
      stopTrying();
    };
  }, [language, prepareNetwork]);
}

/** Draws nothing until its part has come. `React.lazy` would hold back even a loaded one for 300 ms. */
export function later<Name extends Exclude<keyof Parts, 'keepAppOffline' | 'prepareDates'>>(name: Name) {
  return function Later(props: ComponentProps<Parts[Name]>) {
    const Part = useStore(loaded)?.[name] as ComponentType<object> | undefined;
    return Part ? <Part {...(props as object)} /> : null;
  };
}
