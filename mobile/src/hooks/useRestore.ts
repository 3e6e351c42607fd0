import { dayOf, hasAnythingToLose, isShared, queuedEntries } from '@room-based-chore/core';
import { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { fullDate, replacementText, sentences } from '@/locales/phrases';
import type { Backup, BackupProblem } from '@/services/backup/backupFile';
import { pickBackup } from '@/services/backup/pickBackup';

/** Picks a backup, says what it holds, and restores it. */
export function useRestore() {
  const { store, backups } = useServices();
  const { ask } = useSheets();
  const [problem, setProblem] = useState<BackupProblem | null>(null);

  function offer(backup: Backup) {
    const { home } = store.getState();
    if (!home || !hasAnythingToLose(home)) return backups.restore(backup);
    const question = replacementText(home, backup.home, queuedEntries(home).length);
    const savedOn = t('backup.savedOn', { date: fullDate(dayOf(new Date(backup.savedAt))) });
    const message = sentences(savedOn, question.message, isShared(backup.home) && t('backup.catchesUp'));
    ask({ ...question, message, onConfirm: () => backups.restore(backup) });
  }

  async function restore() {
    setProblem(null);
    const picked = await pickBackup();
    if (typeof picked === 'string') setProblem(picked);
    else if (picked) offer(picked);
  }

  return { restore: () => void restore(), error: problem ? t(`backup.problem.${problem}`) : undefined };
}
