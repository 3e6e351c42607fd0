import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { t } from '@/locales';
import { space } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** For the web's focus ring. */
const ON_COVER = { dataSet: { cover: true } };

interface Props {
  color?: string;
  children?: ReactNode;
}

export function TopBar({ color, children }: Props) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <View style={styles.bar} {...(color && ON_COVER)}>
      <Tappable aria-label={t('common.back')} onPress={() => navigation.goBack()} style={styles.back}>
        <Icon name="chevron-back" size={24} color={color ?? colors.ink} />
        <AppText variant="bar" color={color}>
          {t('common.back')}
        </AppText>
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: space.xs, paddingVertical: space.xxs + 2 },
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xxs,
    marginRight: 'auto',
  },
});
