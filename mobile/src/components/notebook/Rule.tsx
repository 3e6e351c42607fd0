import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MotionView } from '../ui/motion';
import { BINDING, RULE_HEIGHT } from './metrics';
import { slideFrom } from './slide';

interface Props {
  top: number;
  color: string;
  /** How far from `top` it is sliding in from. */
  offset: number;
  /** The last rule goes on to the foot of the page. */
  goesOn: boolean;
}

const BlankRules = memo(function BlankRules({ color }: { color: string }) {
  const count = Math.ceil(useWindowDimensions().height / RULE_HEIGHT);
  return Array.from({ length: count }, (_, line) => (
    <View
      key={line}
      testID="rule"
      style={[styles.blank, { top: (line + 1) * RULE_HEIGHT, backgroundColor: color }]}
    />
  ));
});

/** One of the paper's rules, which lie over whatever passes them. */
export const Rule = memo(function Rule({ top, color, offset, goesOn }: Props) {
  return (
    <MotionView testID="rule" style={[styles.rule, { top, backgroundColor: color }, slideFrom(offset)]}>
      {goesOn && <BlankRules color={color} />}
    </MotionView>
  );
});

const styles = StyleSheet.create({
  rule: { position: 'absolute', left: BINDING + 4, right: 0, height: 1, zIndex: 3, pointerEvents: 'none' },
  blank: { position: 'absolute', left: 0, right: 0, height: 1 },
});
