import type { Chore } from '@room-based-chore/core';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useServices } from '../../context/ServicesContext';
import { useSheets } from '../../context/SheetContext';
import { t } from '../../locales';

export function DoneMenu({ chore, onDoneAgain }: { chore: Chore; onDoneAgain: () => void }) {
  const { actions } = useServices();
  const { closeThen } = useSheets();
  return (
    <MenuSheet
      title={chore.name}
      actions={[
        { label: t('room.notDone'), onPress: closeThen(() => actions.untick(chore.id)) },
        { label: t('room.doneAgain'), onPress: closeThen(onDoneAgain) },
      ]}
    />
  );
}
