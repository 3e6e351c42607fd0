/** A browser's `Date` follows the system's zone by itself. */
export async function followTimeZone(): Promise<void> {}
