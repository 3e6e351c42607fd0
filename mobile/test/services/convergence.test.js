import { firstFailure } from '../../../test-support/chance';
import { withRuleRemoved } from '../support/mutant';
import { simulateSharing } from '../support/threePhones';

const SEEDS = Number(process.env.SEEDS ?? 200);
const REBASE = 'core/src/rebase.ts';
const RECOVERY = 'core/src/recovery.ts';
const HOUSEHOLDS = 'backend/src/services/households.ts';
const SYNC_HOME = 'mobile/src/services/sync/syncHome.ts';
const AN_HOUR = 3_600_000;

test(
  `three phones end equal, with all that people did, for ${SEEDS} seeds`,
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
    file: 'core/src/outbox.ts',
    from: 'return isUnchanged',
    to: 'return true',
  },
  {
    rule: 'the cursor moves only with a snapshot',
    file: SYNC_HOME,
    from: 'const { history } = await api.push(code, sent, builtOn);',
    to: 'const { history, remoteVersion } = await api.push(code, sent, builtOn); apply((home) => withMembership(home, { remoteVersion }));',
  },
  {
    rule: 'a full snapshot drops what it lacks',
    file: 'core/src/merging.ts',
    from: 'if (full)',
    to: 'if (false)',
  },
  {
    rule: 'only a queued record outlives the server’s',
    file: 'core/src/merging.ts',
    from: 'if (local?.queued) return rebase',
    to: 'if (local) return rebase',
  },
  {
    rule: 'a change is rebuilt on the newer version',
    file: REBASE,
    from: 'base ? mergeThings(',
    to: 'false ? mergeThings(',
  },
  { rule: 'a tick is one thing', file: REBASE, from: '[TICK, RHYTHM].find', to: '[RHYTHM].find' },
  { rule: 'a stale push is refused', file: HOUSEHOLDS, from: 'builtOn && isStale(', to: 'false && isStale(' },
  {
    rule: 'a push to another history is refused',
    file: HOUSEHOLDS,
    from: 'builtOn?.history !== undefined',
    to: 'false',
  },
  {
    rule: 'what was sent unanswered is remembered',
    file: SYNC_HOME,
    from: 'markOffered(home, sent)',
    to: 'home',
  },
  { rule: 'a deletion stands', file: REBASE, from: "cause === 'byHand' ||", to: '' },
  { rule: 'a chore moved out outlives its room', file: REBASE, from: '&& !wasMovedOut', to: '' },
  {
    rule: 'a deletion stands after its tombstone has gone',
    file: 'core/src/merging.ts',
    from: '|| Boolean(base) || purged.has(id)',
    to: '',
  },
  {
    rule: 'a live chore brings its room back',
    file: 'core/src/roomless.ts',
    from: '=> occupied.has(id)',
    to: '=> false',
  },
  {
    rule: 'a cursor names its history',
    file: 'backend/src/services/history.ts',
    from: '=== writtenAt',
    to: '!== undefined',
  },
  { rule: 'what a restore lost is sent again', file: RECOVERY, from: 'snapshot.restored &&', to: 'false &&' },
  {
    rule: 'a lost share is asked after',
    file: 'mobile/src/services/sync/sync.ts',
    from: 'sharingLost && !asksAfterLostShare',
    to: 'sharingLost',
  },
])('the simulation fails without the rule that $rule', async (mutation) => {
  const mutant = withRuleRemoved(mutation, () => require('../support/threePhones'));
  expect(await firstFailure(mutant.simulateSharing, 1500)).toMatch(/^Seed \d+: /);
});
