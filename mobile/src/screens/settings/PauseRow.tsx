import { PALETTE, pausedUntil } from '@room-based-chore/core';
import { View } from 'react-native';
import { ActionRow } from '@/components/settings/Row';
import { useHome, useServices, useToday } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { dayName } from '@/locales/dates';
import { PauseSheet } from '../rooms/PauseSheet';

export function PauseRow() {
  const { actions } = useServices();
  const { open } = useSheets();
  const today = useToday();
  const until = useHome((home) => pausedUntil(home, today));
  const openSheet = () => open(<PauseSheet />);
  if (!until)
    return (
      <ActionRow icon="pause-outline" color={PALETTE.orange} label={t('pause.home')} onPress={openSheet} />
    );
  return (
    <View>
      <ActionRow
        icon="pause"
        color={PALETTE.orange}
        label={t('pause.title', { day: dayName(until, today) })}
        onPress={openSheet}
      />
      <ActionRow
        icon="play-outline"
        color={PALETTE.orange}
        label={t('pause.resume')}
        onPress={() => actions.resume()}
      />
    </View>
  );
}
