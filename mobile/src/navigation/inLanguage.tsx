import type { ComponentType } from 'react';
import { useLanguage } from '@/context/ServicesContext';

/** Starts a screen afresh when the language changes, since its rows keep the text that they were drawn with. */
export function inLanguage<Props extends object>(Screen: ComponentType<Props>) {
  return function InLanguage(props: Props) {
    return <Screen key={useLanguage()} {...props} />;
  };
}
