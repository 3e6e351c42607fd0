import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/** Keeps its content above the keyboard. */
export const KeyboardRoom = (props: ViewProps) => <KeyboardAvoidingView behavior="padding" {...props} />;
