import { firstFailure } from '../../../test-support/chance';
import { simulateSharing } from '../support/threePhones';

const SEEDS = Number(process.env.SEEDS ?? 200);
const AN_HOUR = 3_600_000;

test(
  `three phones end equal, with all that people did, for ${SEEDS} seeds`,
  async () => {
    expect(await firstFailure(simulateSharing, SEEDS)).toBeNull();
  },
  AN_HOUR,
);
