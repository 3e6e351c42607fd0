import { dayOf, hasAnythingToLose } from '@room-based-chore/core';
import { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { fullDate } from '@/locales/dates';
import { replacementText, sentences } from '@/locales/phrases';
import type { Backup, BackupProblem } from '@/services/backup/backupFile';
import { pickBackup } from '@/services/backup/pickBackup';

/** Picks a backup, says what restoring it would do, and does that. One of the shared home goes to `onOwnBackup`. */
export function useRestore(onOwnBackup?: (backup: Backup) => void) {
  const { store, backups } = useServices();
  const { ask } = useSheets();
  const [problem, setProblem] = useState<BackupProblem | 'noRoom' | null>(null);
  const [busy, setBusy] = useState(false);

  async function offer(backup: Backup) {
    const plan = await backups.plan(backup);
    if (plan.kind === 'bringBack') {
      backups.takeIdentity(backup);
      return onOwnBackup?.(backup);
    }
    const onConfirm = () =>
      void backups.restore(backup, plan).then((isDone) => isDone || setProblem('noRoom'));
    const savedOn = t('backup.savedOn', { date: fullDate(dayOf(new Date(backup.savedAt))) });
    const { home } = store.getState();
    if (!home || !hasAnythingToLose(home)) return onConfirm();
    const question = replacementText(home, plan.home, plan.missed);
    ask({ ...question, message: sentences(savedOn, question.message, plan.sharingText), onConfirm });
  }

  async function restore() {
    setProblem(null);
    const picked = await pickBackup();
    if (typeof picked === 'string') return setProblem(picked);
    if (!picked) return;
    setBusy(true);
    await offer(picked).finally(() => setBusy(false));
  }

  return { restore: () => void restore(), busy, error: problem ? t(`backup.problem.${problem}`) : undefined };
}
