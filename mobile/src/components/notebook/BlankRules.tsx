import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RULE_HEIGHT } from './metrics';

/** Rules the paper from the last chore to the foot of the page. */
export function BlankRules({ color }: { color: string }) {
  const { width, height } = useWindowDimensions();
  const lines = Array.from(
    { length: Math.ceil(height / RULE_HEIGHT) },
    (_, line) => `M0 ${(line + 1) * RULE_HEIGHT - 0.5}h${width}`,
  );
  return (
    <View style={{ position: 'absolute' }} aria-hidden>
      <Svg width={width} height={height}>
        <Path d={lines.join('')} stroke={color} strokeWidth={1} />
      </Svg>
    </View>
  );
}
