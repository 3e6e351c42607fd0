import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';

const PITCH = 32;
const WIDTH = 40;
const HOLE_X = 33;

/** All rings share three paths, which is far cheaper to draw than a shape for each. */
export const Spiral = memo(function Spiral({ holeColor }: { holeColor: string }) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const repeat = (x: number, shape: string) =>
    Array.from({ length: Math.ceil(height / PITCH) }, (_, ring) => `M${x} ${30 + ring * PITCH}${shape}`).join(
      '',
    );
  const wire = repeat(HOLE_X, 'c-3 -9 -23 -11 -24 -3 c0 4 4 6 9 6');

  return (
    <View style={styles.edge} aria-hidden>
      <Svg width={WIDTH} height={height}>
        <Path d={repeat(HOLE_X, 'v1')} stroke={holeColor} strokeWidth={9} strokeLinecap="round" />
        <Path d={wire} stroke={colors.wire} strokeWidth={3.6} strokeLinecap="round" fill="none" />
        <Path d={wire} stroke={colors.wireShine} strokeWidth={1.1} strokeLinecap="round" fill="none" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 8,
    left: 0,
    width: WIDTH,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
