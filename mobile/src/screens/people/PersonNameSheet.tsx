import type { Person } from '@room-based-chore/core';
import { TextField } from '@/components/forms/TextField';
import { SheetFrame } from '@/components/sheets/SheetFrame';
import { useFirstFocus } from '@/components/sheets/useFirstFocus';
import { useServices } from '@/context/ServicesContext';
import { useForm } from '@/hooks/useForm';
import { t } from '@/locales';
import { problemText } from '@/locales/phrases';

/** Renames a person, or without one adds one. */
export function PersonNameSheet({ person, onDone }: { person?: Person; onDone: () => void }) {
  const { actions } = useServices();
  const { draft, problems, refusals, change, accept } = useForm({ name: person?.name ?? '' });
  const firstFocus = useFirstFocus(true);
  const save = () =>
    accept(person ? actions.renamePerson(person.id, draft.name) : actions.addPerson(draft.name)) && onDone();
  return (
    <SheetFrame
      title={t(person ? 'people.rename' : 'people.add')}
      cancel={{ label: t('common.cancel'), onPress: onDone }}
      confirm={{ label: t('common.save'), onPress: save }}
      error={problemText(problems.form)}
      refusals={refusals}
    >
      <TextField
        label={t('common.name')}
        value={draft.name}
        onChangeText={(name) => change({ name })}
        onSubmitEditing={save}
        autoCapitalize="words"
        returnKeyType="done"
        {...firstFocus}
        error={problemText(problems.name)}
      />
    </SheetFrame>
  );
}
