import { View, type ViewProps } from 'react-native';
import { useTap } from './useTap';

/** Around one of the platform's own inputs, so that a stray tap neither focuses nor opens it. */
export function GuardedInput(props: ViewProps) {
  // A double tap on text selects a word.
  const { touchProps } = useTap({ repeats: true });
  return <View collapsable={false} {...props} {...touchProps} />;
}
