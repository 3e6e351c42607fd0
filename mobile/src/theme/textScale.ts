import { useWindowDimensions } from 'react-native';

/** A phone scales text by itself. */
export const OWN_TEXT_SCALE: number = 1;

export const useTextScale = (): number => useWindowDimensions().fontScale;
