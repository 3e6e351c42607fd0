import type { Database } from 'better-sqlite3';

interface Job {
  /** Does the write, and returns what to call once it is on disk. */
  run(): () => void;
  fail(error: unknown): void;
}

/**
 * Writes that arrive together share one transaction, and so one wait for the disk. Each has its own
 * savepoint, so one that throws takes nothing else with it.
 */
export function createGroupCommit(db: Database) {
  let waiting: Job[] = [];

  const inSavepoint = db.transaction((job: Job) => job.run());
  const runAll = db.transaction((jobs: Job[]) =>
    jobs.map((job) => {
      try {
        return inSavepoint(job);
      } catch (error) {
        // A full disk, for one, rolls back the whole transaction.
        if (!db.inTransaction) throw error;
        return () => job.fail(error);
      }
    }),
  );

  function commitWaiting() {
    const jobs = waiting;
    waiting = [];
    try {
      for (const settle of runAll.immediate(jobs)) settle();
    } catch (error) {
      for (const job of jobs) job.fail(error);
    }
  }

  return <T>(write: () => T) =>
    new Promise<T>((resolve, fail) => {
      const run = () => {
        const result = write();
        return () => resolve(result);
      };
      if (waiting.push({ run, fail }) === 1) setImmediate(commitWaiting);
    });
}
