import {
  type Chore,
  choreState,
  isPossibleDate,
  LIMITS,
  liveRooms,
  nameKey,
  namesInRoom,
  RECURRENCES,
} from '@room-based-chore/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/forms/DateField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { SheetFrame } from '@/components/sheets/SheetFrame';
import { useFirstFocus } from '@/components/sheets/useFirstFocus';
import { Button } from '@/components/ui/Button';
import { useAppState, useServices, useToday } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { dayName } from '@/locales/dates';
import { forEveryone, lastDoneText, problemText, sentences } from '@/locales/phrases';
import { space, useTextScale } from '@/theme';
import { WhoField } from '../people/WhoField';
import { postponementChoices } from './postponementChoices';
import { SetDaysFields } from './SetDaysFields';
import { useChoreForm } from './useChoreForm';

const INTERVALS = Array.from({ length: LIMITS.interval }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

interface Props {
  roomId: string;
  /** Without one, it adds a chore to the room. */
  chore?: Chore;
  onSaved?: (id: string) => void;
}

export function ChoreEditor({ roomId, chore, onSaved }: Props) {
  const { actions } = useServices();
  const { close, ask } = useSheets();
  const home = useAppState((state) => state.home);
  const today = useToday();
  const form = useChoreForm(roomId, chore);
  const { draft, problems, change } = form;
  const firstFocus = useFirstFocus(!chore);
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: 130 * useTextScale() };

  const rooms = useMemo(
    () => (home ? liveRooms(home).map(({ id, name }) => ({ value: id, label: name })) : []),
    [home],
  );
  const takenNames = useMemo(
    () => home && namesInRoom(home, draft.roomId, today, chore?.id),
    [home, draft.roomId, today, chore],
  );
  const isRoomGone = !rooms.some(({ value }) => value === draft.roomId);

  function save() {
    if (!form.save()) return;
    close();
    onSaved?.(form.id);
  }
  // What else was typed is saved with it. A chore that is put off is not followed down the page.
  const postponing =
    home && chore && form.preview && choreState(form.preview, today) !== 'done'
      ? postponementChoices(home, form.preview, today, (kind) => form.save(kind) && close())
      : [];
  const askToDelete = ({ id, name }: Chore) =>
    ask({
      title: t('editor.deleteTitle', { name }),
      message: sentences(t('editor.deleteMessage'), forEveryone(home)),
      confirmLabel: t('common.delete'),
      onConfirm: () => actions.deleteChore(id),
    });

  return (
    <SheetFrame
      title={t(chore ? 'editor.editTitle' : 'editor.newTitle')}
      corner={
        chore && (
          <Button kind="plain" destructive label={t('common.delete')} onPress={() => askToDelete(chore)} />
        )
      }
      cancel={{ label: t('common.cancel'), onPress: close }}
      confirm={{ label: t('common.save'), onPress: save }}
      error={problemText(problems.form)}
      refusals={form.refusals}
    >
      <TextField
        label={t('common.name')}
        value={draft.name}
        onChangeText={(name) => change({ name })}
        onSubmitEditing={save}
        returnKeyType="done"
        {...firstFocus}
        error={problemText(problems.name)}
        hint={takenNames?.has(nameKey(draft.name)) && t('editor.duplicate')}
      />
      <View style={styles.pair}>
        <View style={half}>
          <SelectField
            label={t('editor.repeat')}
            options={RECURRENCES.map((value) => ({ value, label: t(`recurrence.${value}`) }))}
            value={draft.recurrence}
            onChange={(recurrence) => change({ recurrence })}
          />
        </View>
        {draft.recurrence !== 'once' && (
          <View style={half}>
            <SelectField
              label={t('editor.every')}
              options={INTERVALS}
              value={draft.interval}
              onChange={(interval) => change({ interval })}
              unit={t(`unit.${draft.recurrence}`, { count: draft.interval })}
            />
          </View>
        )}
      </View>
      <DateField
        label={t('editor.nextDue')}
        value={form.dueDate}
        onChange={form.changeDate}
        error={problemText(problems.dueDate)}
        hint={sentences(
          form.heldUntil && t('editor.heldBack', { day: dayName(form.heldUntil, today) }),
          home !== null && form.latest && lastDoneText(home, form.latest, today),
        )}
      />
      {postponing.length > 0 && (
        <View style={styles.choices}>
          {postponing.map(({ label, detail, onPress }) => (
            <Button
              key={label}
              label={label}
              detail={detail}
              onPress={onPress}
              kind="soft"
              style={styles.choice}
            />
          ))}
        </View>
      )}
      <SetDaysFields
        schedule={draft}
        day={isPossibleDate(form.dueDate) ? form.dueDate : today}
        onChange={change}
      />
      <WhoField value={draft.who ?? []} onChange={(who) => change({ who })} />
      <TextField
        label={t('editor.note')}
        value={draft.note ?? ''}
        onChangeText={(note) => change({ note: note || null })}
        multiline
        style={styles.note}
        error={problemText(problems.note)}
      />
      <SelectField
        label={t('editor.room')}
        options={isRoomGone ? [{ value: draft.roomId, label: '' }, ...rooms] : rooms}
        value={draft.roomId}
        onChange={(id) => change({ roomId: id })}
        error={problemText(problems.roomId)}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xxs + 2 },
  choice: { flexGrow: 1, paddingHorizontal: space.xxs + 2 },
  note: { minHeight: 68, textAlignVertical: 'top' },
});
