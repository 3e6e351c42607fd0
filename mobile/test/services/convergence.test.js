import { firstFailure } from '../../../test-support/chance';
import { withRuleRemoved } from '../support/mutant';
import { simulateSharing } from '../support/threePhones';

const SEEDS = Number(process.env.SEEDS ?? 200);
const AN_HOUR = 3_600_000;

test(
  `three phones end equal, and each record as its latest change, for ${SEEDS} seeds`,
  async () => {
    expect(await firstFailure(simulateSharing, SEEDS)).toBeNull();
  },
  AN_HOUR,
);

test.each([
  {
    rule: 'a change is stamped after the version it edits',
    file: 'core/src/versions.ts',
    from: 'Date.parse(record.updatedAt) + 1',
    to: '0',
  },
  {
    rule: 'equal stamps are settled the same everywhere',
    file: 'core/src/versions.ts',
    from: '|| breakTie(a, b)',
    to: '',
  },
  {
    rule: 'a record changed since it was sent stays queued',
    file: 'core/src/merging.ts',
    from: '&& isUnchangedSince(kept, record)',
    to: '',
  },
  {
    rule: 'the cursor moves only with a snapshot',
    file: 'mobile/src/services/sync/syncHome.ts',
    from: 'await api.push(code, sent);',
    to: 'const reply = await api.push(code, sent); apply((home) => ({ ...home, membership: { ...home.membership, ...reply } }));',
  },
  {
    rule: 'a full snapshot drops what it lacks',
    file: 'core/src/merging.ts',
    from: 'if (snapshot.full)',
    to: 'if (false)',
  },
  {
    rule: 'only a queued record outlives the server’s',
    file: 'core/src/merging.ts',
    from: 'kept.queued && order > 0',
    to: 'order > 0',
  },
])('the simulation fails without the rule that $rule', async (mutation) => {
  const mutant = withRuleRemoved(mutation, () => require('../support/threePhones'));
  expect(await firstFailure(mutant.simulateSharing, 1000)).toMatch(/^Seed \d+: /);
});
