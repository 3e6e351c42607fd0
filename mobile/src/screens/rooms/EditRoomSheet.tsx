import type { Room } from '@room-based-chore/core';
import { SheetFrame } from '@/components/sheets/SheetFrame';
import { useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { useForm } from '@/hooks/useForm';
import { t } from '@/locales';
import { problemText } from '@/locales/phrases';
import { RoomFields } from './RoomFields';

export function EditRoomSheet({ room: { id, name, color, icon } }: { room: Room }) {
  const { actions } = useServices();
  const { close } = useSheets();
  const { draft, edited, problems, refusals, change, accept } = useForm({ name, color, icon });
  return (
    <SheetFrame
      title={t('rooms.edit')}
      cancel={{ label: t('common.cancel'), onPress: close }}
      confirm={{ label: t('common.save'), onPress: () => accept(actions.editRoom(id, edited)) && close() }}
      error={problemText(problems.form)}
      refusals={refusals}
    >
      <RoomFields look={draft} problems={problems} onChange={change} />
    </SheetFrame>
  );
}
