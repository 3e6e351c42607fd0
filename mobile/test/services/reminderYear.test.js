import { firstFailure, seedCount } from '../../../test-support/chance';
import { simulateYear } from '../support/reminderYear';

test('through random years of ticks, edits, pauses, closed weeks, phones off, flights and clock changes, every rule holds', async () => {
  expect(await firstFailure(simulateYear, seedCount(6))).toBeNull();
});
