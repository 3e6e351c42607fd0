import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconSquare } from '@/components/ui/IconSquare';
import { Tappable } from '@/components/ui/Tappable';
import { useTheme } from '@/context/ThemeContext';
import { t } from '@/locales';
import { tileShape } from './RoomTile';

export function AddRoomTile({ onPress }: { onPress: () => void }) {
  const { colors, brand } = useTheme();
  return (
    <Tappable
      aria-label={t('rooms.add')}
      onPress={onPress}
      style={[tileShape, styles.tile, { borderColor: colors.fieldBorder }]}
    >
      <IconSquare icon="add" side={44} color={brand.accent} background={brand.wash} />
      <AppText variant="tileName" tone="grey">
        {t('rooms.add')}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({ tile: { borderStyle: 'dashed' } });
