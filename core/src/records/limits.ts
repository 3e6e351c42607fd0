/** Text lengths count code points, after trimming. */
export const LIMITS = {
  householdName: 40,
  roomName: 30,
  choreName: 60,
  personName: 20,
  note: 200,
  icon: 40,
  deviceId: 64,
  interval: 12,
  rooms: 100,
  chores: 2000,
  people: 8,
  /** Tombstones included, and well above the app's own limits so that merging two phones fits. */
  sharedRecords: 10_000,
  /** How many long-deleted records a device remembers by id. The server remembers `sharedRecords`. */
  purged: 2000,
  /** Characters of JSON in one record. */
  unknownFields: 1000,
  firstYear: 2000,
  lastYear: 2199,
} as const;

export const TOMBSTONE_LIFE_MS = 30 * 24 * 60 * 60 * 1000;
