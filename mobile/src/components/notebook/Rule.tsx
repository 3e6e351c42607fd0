import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BINDING, RULE_HEIGHT } from './metrics';

function BlankRules({ color }: { color: string }) {
  const count = Math.ceil(useWindowDimensions().height / RULE_HEIGHT);
  return Array.from({ length: count }, (_, line) => (
    <View
      key={line}
      testID="rule"
      style={[styles.rule, { top: line * RULE_HEIGHT, backgroundColor: color }]}
    />
  ));
}

/** One of the paper's rules. The last one `goesOn` to the foot of the page. */
export const Rule = memo(function Rule({ color, goesOn }: { color: string; goesOn: boolean }) {
  return goesOn ? (
    <BlankRules color={color} />
  ) : (
    <View testID="rule" style={[styles.rule, { backgroundColor: color }]} />
  );
});

const styles = StyleSheet.create({
  rule: { position: 'absolute', left: BINDING + 4, right: 0, height: 1 },
});
