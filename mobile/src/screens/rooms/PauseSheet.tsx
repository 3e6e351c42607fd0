import { type Room, shiftDay } from '@room-based-chore/core';
import { DateField } from '@/components/forms/DateField';
import { SheetFrame } from '@/components/sheets/SheetFrame';
import { AppText } from '@/components/ui/AppText';
import { useServices, useToday } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { useForm } from '@/hooks/useForm';
import { t } from '@/locales';
import { problemText } from '@/locales/phrases';

const DAYS_OFFERED = 14;

/** For a room, or without one for the whole home. */
export function PauseSheet({ room }: { room?: Room }) {
  const { actions } = useServices();
  const { close } = useSheets();
  const { draft, problems, refusals, change, accept } = useForm({
    until: shiftDay(useToday(), DAYS_OFFERED),
  });
  return (
    <SheetFrame
      title={room ? t('pause.roomTitle', { name: room.name }) : t('pause.homeTitle')}
      cancel={{ label: t('common.cancel'), onPress: close }}
      confirm={{
        label: t('pause.confirm'),
        onPress: () => accept(actions.pause(room?.id, draft.until)) && close(),
      }}
      error={problemText(problems.form)}
      refusals={refusals}
    >
      <AppText tone="grey">{t('pause.explanation')}</AppText>
      <DateField
        label={t('pause.until')}
        value={draft.until}
        onChange={(until) => change({ until })}
        error={problemText(problems.until)}
      />
    </SheetFrame>
  );
}
