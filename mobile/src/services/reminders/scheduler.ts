export interface ScheduledReminder {
  at: Date;
  title: string;
  body: string;
}

/** Holds at most one entry. Without permission, `schedule` does nothing. */
export interface ReminderScheduler {
  schedule(at: Date, title: string, body: string): Promise<void>;
  cancelAll(): Promise<void>;
  getScheduled(): Promise<ScheduledReminder[]>;
}

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

/** Everything about reminders that differs between a phone and a browser. */
export interface Notifier {
  scheduler: ReminderScheduler;
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<unknown>;
  /** Calls back when the user taps a reminder. Returns how to stop listening. */
  onOpened(listener: () => void): () => void;
  /** Null where the app can't take the user there. */
  openSystemSettings: (() => void) | null;
}
