import {
  freshColor,
  type Home,
  liveRooms,
  ROOM_TYPES,
  type RoomDraft,
  type RoomType,
} from '@room-based-chore/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { SheetFrame } from '../../components/sheets/SheetFrame';
import { AppText } from '../../components/ui/AppText';
import { ROOM_LOOKS } from '../../constants/rooms';
import { useServices } from '../../context/ServicesContext';
import { useSheets } from '../../context/SheetContext';
import { useForm } from '../../hooks/useForm';
import { t } from '../../locales';
import { problemText } from '../../locales/phrases';
import { space } from '../../theme';
import { SuggestionsSheet } from '../suggestions/SuggestionsSheet';
import { RoomFields } from './RoomFields';

function firstUnusedType(home: Home): RoomType {
  const used = new Set(liveRooms(home).map((room) => room.type));
  return ROOM_TYPES.find((type) => !used.has(type)) ?? 'custom';
}

const defaultsFor = (home: Home, type: RoomType): RoomDraft => ({
  type,
  name: t(`roomType.${type}`),
  icon: ROOM_LOOKS[type].icon,
  color: freshColor(home, ROOM_LOOKS[type].color),
});

export function AddRoomSheet({ home }: { home: Home }) {
  const { actions, newId } = useServices();
  const { open, close } = useSheets();
  const [id] = useState(newId);

  // The form holds only what the user chose, and the type fills in the rest.
  const { draft: chosen, problems, refusals, change, accept } = useForm<Partial<RoomDraft>>({});
  const draft = { ...defaultsFor(home, chosen.type ?? firstUnusedType(home)), ...chosen };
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
