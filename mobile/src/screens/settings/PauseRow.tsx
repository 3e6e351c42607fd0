import { PALETTE, pausedUntil } from '@room-based-chore/core';
import { ActionRow, Row } from '@/components/settings/Row';
import { Button } from '@/components/ui/Button';
import { useHome, useServices, useToday } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { dayName } from '@/locales/phrases';
import { PauseSheet } from '../rooms/PauseSheet';

export function PauseRow() {
  const { actions } = useServices();
  const { open } = useSheets();
  const today = useToday();
  const until = useHome((home) => pausedUntil(home, today));
  return until ? (
    <Row icon="pause" color={PALETTE.orange} label={t('pause.title', { day: dayName(until, today) })}>
      <Button kind="plain" label={t('pause.resume')} onPress={() => actions.resume()} />
    </Row>
  ) : (
    <ActionRow
      icon="pause-outline"
      color={PALETTE.orange}
      label={t('pause.home')}
      onPress={() => open(<PauseSheet />)}
    />
  );
}
