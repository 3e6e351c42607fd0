import { type Home, newRoomDraft, ROOM_TYPES, type RoomDraft } from '@room-based-chore/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { SheetFrame } from '@/components/sheets/SheetFrame';
import { AppText } from '@/components/ui/AppText';
import { useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { useForm } from '@/hooks/useForm';
import { t } from '@/locales';
import { problemText } from '@/locales/phrases';
import { space } from '@/theme';
import { SuggestionsSheet } from '../suggestions/SuggestionsSheet';
import { RoomFields } from './RoomFields';

export function AddRoomSheet({ home }: { home: Home }) {
  const { actions, newId } = useServices();
  const { open, close } = useSheets();
  const [id] = useState(newId);

  // The form holds only what the user chose, and the type fills in the rest.
  const { draft: chosen, problems, refusals, change, accept } = useForm<Partial<RoomDraft>>({});
  const draft = newRoomDraft(home, chosen, (type) => t(`roomType.${type}`));
  const save = () => accept(actions.addRoom(id, draft)) && open(<SuggestionsSheet roomId={id} />);

  return (
    <SheetFrame
      title={t('rooms.add')}
      cancel={{ label: t('common.cancel'), onPress: close }}
      confirm={{ label: t('common.save'), onPress: save }}
      error={problemText(problems.form)}
      refusals={refusals}
    >
      <ChoiceField
        label={t('rooms.type')}
        options={ROOM_TYPES.map((value) => ({ value, label: t(`roomType.${value}`) }))}
        value={draft.type}
        onChange={(type) => change({ type })}
        renderOption={({ label }) => (
          <AppText variant="caption" style={styles.type}>
            {label}
          </AppText>
        )}
      />
      <RoomFields look={draft} problems={problems} onChange={change} />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ type: { paddingHorizontal: space.sm } });
