import { PALETTE, type Problems, ROOM_ICONS, type RoomDraft } from '@room-based-chore/core';
import { StyleSheet, View } from 'react-native';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { TextField } from '@/components/forms/TextField';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';
import { t } from '@/locales';
import { problemText } from '@/locales/phrases';
import { radius } from '@/theme';

type Look = Pick<RoomDraft, 'name' | 'color' | 'icon'>;

interface Props {
  look: Look;
  problems: Problems;
  onChange: (fields: Partial<Look>) => void;
}

const COLOR_NAMES = Object.keys(PALETTE) as (keyof typeof PALETTE)[];

export function RoomFields({ look, problems, onChange }: Props) {
  const { accent } = useTheme().tints[look.color];
  return (
    <>
      <TextField
        label={t('common.name')}
        value={look.name}
        onChangeText={(name) => onChange({ name })}
        returnKeyType="done"
        error={problemText(problems.name)}
      />
      <ChoiceField
        label={t('rooms.color')}
        options={COLOR_NAMES.map((name) => ({ value: PALETTE[name], label: t(`color.${name}`) }))}
        value={look.color}
        onChange={(color) => onChange({ color })}
        renderOption={({ value }) => <View style={[styles.swatch, { backgroundColor: value }]} />}
      />
      <ChoiceField
        label={t('rooms.icon')}
        options={ROOM_ICONS.map((value) => ({ value, label: t(`icon.${value}`) }))}
        value={look.icon}
        onChange={(icon) => onChange({ icon })}
        renderOption={({ value }) => <Icon name={value} size={21} color={accent} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ swatch: { width: 34, height: 34, borderRadius: radius.pill } });
