import type { Chore } from '@room-based-chore/core';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useServices, useToday } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { postponementChoices } from './postponementChoices';

export function PostponeMenu({ chore }: { chore: Chore }) {
  const { actions } = useServices();
  const { close } = useSheets();
  const choices = postponementChoices(chore, useToday(), (kind) => {
    close();
    actions.postpone(chore.id, kind);
  });
  return <MenuSheet title={chore.name} actions={choices} />;
}
