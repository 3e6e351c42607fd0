import {
  canUndo,
  type Day,
  type Edit,
  EMPTY_REMINDER_LOG,
  type Home,
  type HomeRecord,
  initialSettings,
  instantSchema,
  joinCodeSchema,
  type ReminderLog,
  type Settings,
} from '@room-based-chore/core';
import * as z from 'zod/mini';
import type { FailureKind } from '@/api/client';
import type { LanguageCode } from '@/locales/languageList';
import type { ReminderPermission, ScheduledReminder } from './reminders/scheduler';

/** A share to take off the server, and to keep off it. It has no code if the reply to sharing never came. */
export const revocationSchema = z.object({
  ownerKey: z.string(),
  joinCode: z.nullable(joinCodeSchema),
  stoppedAt: z.optional(instantSchema),
});

export type Revocation = z.infer<typeof revocationSchema>;

/** What outlives the process. */
export interface StoredState {
  /** Null until the user has started or joined a home. */
  home: Home | null;
  /** Names this copy of the home in storage. It changes whenever the home is replaced. */
  slot: string | null;
  settings: Settings;
  reminderLog: ReminderLog;
  revocations: Revocation[];
}

/** An action that the toast reports. It offers to take back any but `saved`. */
export interface Undoable {
  kind: 'tick' | 'doneYesterday' | 'move' | 'spread' | 'deletion' | 'pause' | 'turn' | 'who' | 'saved';
  /** The first is the one that the toast names. */
  edits: Edit[];
}

export type Refusal = 'invalid' | 'full';

export interface AppState extends StoredState {
  phase: 'opening' | 'ready' | 'unreadable' | 'tooNew';
  /** Null until its phrases have been loaded. */
  language: LanguageCode | null;
  today: Day;
  lastAction: Undoable | null;
  /** The chore whose editor or menu is open. */
  openChoreId: string | null;
  /** What a restore did, until that is dismissed. */
  restoreNews: string | null;
  saveFailed: boolean;
  setAside: { total: number; unseen: number };
  permission: ReminderPermission;
  isAskingPermission: boolean;
  scheduled: ScheduledReminder[];
  /** How many chores the entry counts. */
  scheduledCount: number;
  reminderFailed: boolean;
  syncFailure: FailureKind | null;
  /** Versions that the server turned down. They are sent again once edited, refreshed or relaunched. */
  refused: ReadonlyMap<HomeRecord, Refusal>;
}

/** The clock and chance, which tests replace. */
export interface ClockAndIds {
  now(): Date;
  newId(): string;
}

export const blankStoredState = (deviceId: string): StoredState => ({
  home: null,
  slot: null,
  settings: initialSettings(deviceId),
  reminderLog: EMPTY_REMINDER_LOG,
  revocations: [],
});

/** The action that Undo would reverse: none once all that it did has been changed again. */
export const undoableAction = ({ home, lastAction }: AppState): Undoable | null =>
  home && lastAction && (lastAction.kind === 'saved' || canUndo(home, lastAction.edits)) ? lastAction : null;
