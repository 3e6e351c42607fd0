import { type Chore, takersOf } from '@room-based-chore/core';
import { type MenuAction, MenuSheet } from '@/components/sheets/MenuSheet';
import { useAppState, useServices, useToday } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { NamesMenu } from '../people/NamesMenu';
import { postponementChoices } from './postponementChoices';
import { useTickChoices } from './useTickChoices';

/** What holding a chore that is not struck offers. */
export function PostponeMenu({ chore }: { chore: Chore }) {
  const { actions } = useServices();
  const { close, open } = useSheets();
  const home = useAppState((state) => state.home);
  const today = useToday();
  const tickChoices = useTickChoices(chore);
  if (!home) return null;

  const choices = postponementChoices(home, chore, today, (kind) => {
    close();
    actions.postpone(chore.id, kind);
  });
  const others = takersOf(home, chore).slice(1);
  const give: MenuAction = {
    icon: 'swap-horizontal-outline',
    label: t('who.give'),
    onPress: () =>
      open(
        <NamesMenu title={t('who.give')} people={others} onChoose={(id) => actions.giveTurn(chore.id, id)} />,
      ),
  };
  return (
    <MenuSheet
      title={chore.name}
      actions={[...choices, ...tickChoices.doneYesterday, ...(others.length > 0 ? [give] : [])]}
    />
  );
}
