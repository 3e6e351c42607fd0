import { firstFailure, seedCount } from '../../../test-support/chance';
import { simulateSharing } from '../support/threePhones';

const SEEDS = seedCount(20);
const AN_HOUR = 3_600_000;

test(
  `three phones end equal, with all that people did, for ${SEEDS} seeds`,
  async () => {
    expect(await firstFailure(simulateSharing, SEEDS)).toBeNull();
  },
  AN_HOUR,
);
