import { pickFile } from '../device/files';
import { type Backup, type BackupProblem, MOST_BACKUP_BYTES, readBackup } from './backupFile';

/** Null if the user chose no file. */
export async function pickBackup(): Promise<Backup | BackupProblem | null> {
  try {
    const file = await pickFile();
    if (!file) return null;
    const backup = file.size > MOST_BACKUP_BYTES ? 'tooLarge' : readBackup(await file.text());
    file.discard();
    return backup;
  } catch {
    return 'unreadable';
  }
}
