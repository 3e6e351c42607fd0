import { firstFailure, seedCount } from '../../../test-support/chance';
import { simulateYear } from '../support/reminderYear';

const SEEDS = seedCount(6);
const MOST_MS_A_YEAR = 20_000;

test(
  'through random years of ticks, edits, pauses, closed weeks, phones off, flights and clock changes, every rule holds',
  async () => {
    expect(await firstFailure(simulateYear, SEEDS)).toBeNull();
  },
  SEEDS * MOST_MS_A_YEAR,
);
