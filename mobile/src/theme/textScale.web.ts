/** React Native's sizes are pixels, which ignore the browser's text size unless it is multiplied in. */
export const OWN_TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = (): number => OWN_TEXT_SCALE;
