import type { Chore } from '@room-based-chore/core';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useAppState, useServices, useToday } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { postponementChoices } from './postponementChoices';
import { useTickChoices } from './useTickChoices';

/** What holding a chore that is not struck offers. */
export function PostponeMenu({ chore }: { chore: Chore }) {
  const { actions } = useServices();
  const { close } = useSheets();
  const home = useAppState((state) => state.home);
  const today = useToday();
  const tickChoices = useTickChoices(chore);
  if (!home) return null;

  const choices = postponementChoices(home, chore, today, (kind) => {
    close();
    actions.postpone(chore.id, kind);
  });
  return <MenuSheet title={chore.name} actions={[...choices, ...tickChoices.doneYesterday]} />;
}
