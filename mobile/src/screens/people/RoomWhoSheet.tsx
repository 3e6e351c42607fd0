import { choresInRoom, isSameData, type Room, takerIdsOf } from '@room-based-chore/core';
import { SheetFrame } from '@/components/sheets/SheetFrame';
import { AppText } from '@/components/ui/AppText';
import { useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { useForm } from '@/hooks/useForm';
import { t } from '@/locales';
import { problemText } from '@/locales/phrases';
import { WhoField } from './WhoField';

export function RoomWhoSheet({ room }: { room: Room }) {
  const { store, actions } = useServices();
  const { close } = useSheets();
  const { draft, problems, change, accept } = useForm(() => {
    const { home, today } = store.getState();
    const [who = [], ...others] = home
      ? choresInRoom(home, room.id, today).map((chore) => takerIdsOf(home, chore))
      : [];
    return { who: others.every((other) => isSameData(other, who)) ? who : [] };
  });
  return (
    <SheetFrame
      title={t('who.roomTitle', { name: room.name })}
      cancel={{ label: t('common.cancel'), onPress: close }}
      confirm={{
        label: t('common.save'),
        onPress: () => accept(actions.setWhoInRoom(room.id, draft.who)) && close(),
      }}
      error={problemText(problems.form)}
    >
      <AppText tone="grey">{t('who.roomHint')}</AppText>
      <WhoField value={draft.who} onChange={(who) => change({ who })} />
    </SheetFrame>
  );
}
