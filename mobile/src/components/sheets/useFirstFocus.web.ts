import type { TextInputProps } from 'react-native';

/** At once, since a phone's browser raises the keyboard only during the tap. */
export const useFirstFocus = (isWanted: boolean): TextInputProps => ({ autoFocus: isWanted });
