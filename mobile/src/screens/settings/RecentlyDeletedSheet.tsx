import {
  type Day,
  dayOf,
  type DeletedItem,
  deletedItems,
  deletedSince,
  type Problems,
} from '@room-based-chore/core';
import { useState } from 'react';
import { CheckRow } from '@/components/forms/CheckRow';
import { ListSheet } from '@/components/sheets/ListSheet';
import { useServices, useToday } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { dayName, fullDate } from '@/locales/dates';
import { problemText, sentences } from '@/locales/phrases';
import type { Backup } from '@/services/backup/backupFile';

function detailOf({ room, chores, roomName, deletedAt }: DeletedItem, today: Day): string {
  const what = room ? t('deleted.room', { count: chores.length }) : roomName;
  const when = deletedAt
    ? t('deleted.when', { day: dayName(dayOf(deletedAt), today) })
    : t('deleted.onlyInBackup');
  return [what, when].filter(Boolean).join(' · ');
}

function hintFor(isEmptyList: boolean, backup?: Backup): string {
  if (isEmptyList) return t(backup ? 'deleted.nothingInBackup' : 'deleted.empty');
  return backup
    ? t('deleted.fromBackup', { date: fullDate(dayOf(new Date(backup.savedAt))) })
    : t('deleted.hint');
}

/** With a backup of this household, it also lists the older ones that only the file has. */
export function RecentlyDeletedSheet({ backup }: { backup?: Backup }) {
  const { store, actions } = useServices();
  const { close } = useSheets();
  const today = useToday();
  // Read once, so that the list doesn't shift under a finger or empty itself as the sheet leaves.
  const [{ home }] = useState(store.getState);
  const [items] = useState(() => (home ? deletedItems(home, backup?.home) : []));
  const [chosen, setChosen] = useState(() => new Set(backup ? deletedSince(items, backup.savedAt) : []));
  const [problems, setProblems] = useState<Problems | null>(null);

  const toggle = (id: string) =>
    setChosen((ids) => new Set(ids.has(id) ? [...ids].filter((each) => each !== id) : [...ids, id]));

  function bringBackChosen() {
    const refusal = actions.bringBack(chosen, backup?.home);
    setProblems(refusal);
    if (!refusal) close();
  }

  return (
    <ListSheet
      title={t('deleted.title')}
      hint={sentences(
        hintFor(items.length === 0, backup),
        items.length > 0 && Boolean(home?.membership.joinCode) && t('deleted.forEveryone'),
      )}
      cancel={{ label: t('common.cancel'), onPress: close }}
      confirm={{ label: t('deleted.bringBack'), onPress: bringBackChosen, disabled: chosen.size === 0 }}
      error={problemText(problems?.form)}
      items={items}
      chosen={chosen}
      renderItem={({ item }) => (
        <CheckRow
          id={item.id}
          name={item.name}
          detail={detailOf(item, today)}
          checked={chosen.has(item.id)}
          onPress={() => toggle(item.id)}
        />
      )}
    />
  );
}
