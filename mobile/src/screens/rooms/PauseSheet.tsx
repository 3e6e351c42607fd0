import { canResume, laterDay, pauseEnd, type Room, shiftDay } from '@room-based-chore/core';
import { DateField } from '@/components/forms/DateField';
import { SheetFrame } from '@/components/sheets/SheetFrame';
import { AppText } from '@/components/ui/AppText';
import { useHome, useIsShared, useServices, useToday } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { useForm } from '@/hooks/useForm';
import { t } from '@/locales';
import { problemText, sentences } from '@/locales/phrases';

const DAYS_OFFERED = 14;

/** For a room, or without one for the whole home. */
export function PauseSheet({ room }: { room?: Room }) {
  const { actions } = useServices();
  const { close } = useSheets();
  const today = useToday();
  const isShared = useIsShared();
  // A pause that is under way shows its own date. A room's new one starts where the home's ends.
  const firstDate = useHome((home) => {
    const isUnderWay = room ? canResume(home, room.id, today) : pauseEnd(home) > today;
    return isUnderWay ? pauseEnd(home, room?.id) : shiftDay(laterDay(today, pauseEnd(home)), DAYS_OFFERED);
  });
  const { draft, problems, refusals, change, accept } = useForm({ until: firstDate ?? today });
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
      <AppText tone="grey">{sentences(t('pause.explanation'), isShared && t('pause.forEveryone'))}</AppText>
      <DateField
        label={t('pause.until')}
        value={draft.until}
        onChange={(until) => change({ until })}
        error={problemText(problems.until)}
      />
    </SheetFrame>
  );
}
