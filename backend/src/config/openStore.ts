import type { ShareStore } from '../models/shareStore';
import type { ServerSettings } from './settings';

/** Only the driver in use is loaded, which keeps the other out of memory. */
export async function openStore({ MONGODB_URI, DATA_DIR }: ServerSettings): Promise<ShareStore> {
  try {
    return MONGODB_URI
      ? await (await import('../models/mongoStore')).openMongoStore(MONGODB_URI)
      : (await import('../models/sqliteStore')).openSqliteStore(DATA_DIR);
  } catch (cause) {
    throw new Error(
      `${MONGODB_URI ? 'MONGODB_URI' : 'DATA_DIR'} can't be used: ${(cause as Error).message}`,
      { cause },
    );
  }
}
