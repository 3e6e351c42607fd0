import type { ReminderTiming, Repeat } from '@room-based-chore/core';

export interface ScheduledReminder extends ReminderTiming {
  title: string;
  body: string;
}

/** Holds at most one entry, which `schedule` replaces. Without permission, `schedule` does nothing. */
export interface ReminderScheduler {
  schedule(at: Date, title: string, body: string, repeat?: Repeat): Promise<void>;
  cancelAll(): Promise<void>;
  getScheduled(): Promise<ScheduledReminder[]>;
}

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

/** Everything about reminders that differs between a phone and a browser. */
export interface Notifier {
  scheduler: ReminderScheduler;
  /** When a reminder can come here. */
  reach: 'always' | 'whileOpen' | 'notInThisBrowser' | 'notOverHttp';
  /** Where no system delivers: shows an entry whose time has come, and resolves to whether it was shown. */
  deliver?: (entry: ScheduledReminder, now: Date) => Promise<boolean>;
  clearDelivered(): Promise<void>;
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<unknown>;
  /** Calls back when permission may have changed with the app in front. Returns how to stop listening. */
  onPermissionChange(listener: () => void): () => void;
  /** Calls back when the user taps a reminder. Returns how to stop listening. */
  onOpened(listener: () => void): () => void;
  /** Null where the app can't take the user there. */
  openSystemSettings: (() => void) | null;
}
