import { Platform, type TextStyle } from 'react-native';
import { OWN_TEXT_SCALE } from './textScale';

const SERIF = Platform.select({
  ios: 'ui-serif',
  android: 'serif',
  default: 'ui-serif, Georgia, "Noto Serif", serif',
});

const sized = (
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
  fontFamily?: string,
  mostScale = 3,
) => {
  const scale = Math.min(OWN_TEXT_SCALE, mostScale);
  return {
    style: { fontSize: fontSize * scale, lineHeight: lineHeight * scale, fontWeight, fontFamily },
    mostScale,
  };
};

/** Titles start large, so they grow less with the system's text size and leave room for the list. */
export const type = {
  screenTitle: sized(30, 36, '700', undefined, 1.4),
  pageTitle: sized(28, 34, '700', SERIF, 1.3),
  pageHeading: sized(22, 28, '700', SERIF, 1.4),
  pageSection: sized(15, 20, '700', SERIF, 2),
  pageStatus: sized(14, 19, '400', undefined, 1.4),
  heading: sized(20, 26, '700', undefined, 1.5),
  tileName: sized(18, 23, '700'),
  item: sized(17, 22, '500'),
  body: sized(16, 22, '400'),
  action: sized(16, 22, '600'),
  caption: sized(14, 19, '400'),
  label: sized(13, 18, '600'),
  /** For the tab bar, the toast and top bars, whose height other things rely on. */
  bar: sized(16, 21, '600', undefined, 1.25),
  toast: sized(15, 20, '500', undefined, 1.25),
  toastDetail: sized(13, 16, '400', undefined, 1.25),
};

export type TextVariant = keyof typeof type;
