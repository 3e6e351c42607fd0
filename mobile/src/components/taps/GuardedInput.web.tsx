import { View, type ViewProps } from 'react-native';
import { useTap } from './useTap';

export function GuardedInput(props: ViewProps) {
  // A double tap on text selects a word.
  const { touchProps } = useTap({ repeats: true });
  return <View {...props} {...touchProps} />;
}
