import { findPerson, LIMITS, livePeople, type Person } from '@room-based-chore/core';
import { type MenuAction, MenuSheet } from '@/components/sheets/MenuSheet';
import { useAppState, usePersonId, useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { problemText, sentences } from '@/locales/phrases';
import { PersonNameSheet } from './PersonNameSheet';

function PersonMenu({ person }: { person: Person }) {
  const { actions } = useServices();
  const { open, closeThen } = useSheets();
  const isMe = usePersonId() === person.id;
  const backToPeople = () => open(<PeopleSheet />);

  function toggleMe() {
    actions.setMe(isMe ? undefined : person.id);
    backToPeople();
  }
  return (
    <MenuSheet
      title={person.name}
      actions={[
        { icon: 'phone-portrait-outline', label: t(isMe ? 'people.notMe' : 'people.me'), onPress: toggleMe },
        {
          icon: 'pencil-outline',
          label: t('people.rename'),
          onPress: () => open(<PersonNameSheet person={person} onDone={backToPeople} />),
        },
        // The sheet closes, since it would cover the toast with Undo.
        {
          icon: 'trash-outline',
          label: t('people.remove'),
          destructive: true,
          onPress: closeThen(() => actions.removePerson(person.id)),
        },
      ]}
    />
  );
}

export function PeopleSheet() {
  const { open } = useSheets();
  const home = useAppState((state) => state.home);
  const personId = usePersonId();
  if (!home) return null;

  const [people, me] = [livePeople(home), findPerson(home, personId)];
  const isFull = people.length >= LIMITS.people;
  const names = people.map((person): MenuAction => ({
    id: person.id,
    icon: person === me ? 'person' : 'person-outline',
    label: person.name,
    onPress: () => open(<PersonMenu person={person} />),
  }));
  const add = () => open(<PersonNameSheet onDone={() => open(<PeopleSheet />)} />);
  return (
    <MenuSheet
      title={t('people.title')}
      note={sentences(
        me ? t('people.iAm', { name: me.name }) : t('people.hint'),
        isFull && problemText({ kind: 'tooManyPeople', limit: LIMITS.people }),
      )}
      closeLabel={t('common.done')}
      actions={[...names, { icon: 'add', label: t('people.add'), onPress: add, disabled: isFull }]}
    />
  );
}
