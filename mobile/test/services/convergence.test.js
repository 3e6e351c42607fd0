import { firstFailure } from '../../../test-support/chance';
import { withRuleRemoved } from '../support/mutant';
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

test.each([
  ['a change is stamped after what it replaces', 'core/src/sync/revise.ts', 'known + 1', '0'],
  [
    'both copies’ ticks are kept',
    'core/src/sync/merge.ts',
    '[...base.ticks, ...other.ticks',
    '[...other.ticks',
  ],
  ['the later change to a part wins', 'core/src/sync/merge.ts', 'stamp < rival', 'false'],
  ['a rhythm changes whole', 'core/src/sync/facts.ts', "'recurrence', 'interval',", "'recurrence',"],
  ['what a full snapshot lacks is sent', 'core/src/sync/snapshots.ts', 'if (full)', 'if (false)'],
  ['a device remembers old deletions', 'core/src/sync/snapshots.ts', 'home.graves.get(theirs.id)', '[]'],
  ['a live chore brings its room back', 'core/src/roomless.ts', '=> occupied.has(id)', '=> false'],
  [
    'a cursor names its version',
    'backend/src/services/snapshots.ts',
    'mark !== markOf(share, since)',
    '!markOf(share, since)',
  ],
])('the simulation fails without the rule that %s', async (_rule, file, from, to) => {
  const mutant = withRuleRemoved({ file, from, to }, () => require('../support/threePhones'));
  expect(await firstFailure(mutant.simulateSharing, 500)).toMatch(/^Seed \d+: /);
});
