import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import { ILLUSTRATION, type Tints } from '@/theme';

/** A cup of tea beside a pot plant. */
export function QuietPicture({ tints }: { tints: Tints }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={176} height={124} viewBox="0 0 176 124">
        <Ellipse cx={88} cy={62} rx={86} ry={60} fill={tints.rule} opacity={0.6} />
        <G strokeWidth={2.6} strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path d="M26 100h124M63 54c-6-8 6-11 0-20M77 54c-6-8 6-11 0-20" stroke={tints.heavyRule} />
          <Path d="M49 71h-5a9 9 0 0 0 0 18h7" stroke={tints.accent} />
          <Path
            d="M49 64h44v19a17 17 0 0 1-17 17h-10a17 17 0 0 1-17-17z"
            stroke={tints.accent}
            fill={colors.paper}
          />
          <Path d="M121 78V54" stroke={ILLUSTRATION.leaf} />
        </G>
        <Path
          d="M121 56c0-15 8-22 21-23 0 14-7 22-21 23zM121 66c-12 0-18-6-18-18 12 0 18 7 18 18z"
          fill={ILLUSTRATION.leaf}
        />
        <Path d="M106 76h30l-4 23h-22z" fill={ILLUSTRATION.pot} />
      </Svg>
    </View>
  );
}
