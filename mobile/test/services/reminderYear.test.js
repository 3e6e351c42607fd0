import { firstFailure } from '../../../test-support/chance';
import { withRuleRemoved } from '../support/mutant';
import { simulateYear } from '../support/reminderYear';

const LOG = 'core/src/reminderLog.ts';
const PLAN = 'core/src/reminderPlan.ts';

test('through random years of ticks, edits, pauses, closed weeks, phones off, flights and clock changes, every rule holds', async () => {
  expect(await firstFailure(simulateYear, Number(process.env.SEEDS ?? 60))).toBeNull();
});

test.each([
  { fault: 'a day had two reminders', file: PLAN, from: 'spentDays.includes(day) ||', to: '' },
  { fault: 'a reminder came with nothing due', file: PLAN, from: 'laterDay(today, firstDue)', to: 'today' },
  {
    fault: 'the count was wrong',
    file: PLAN,
    from: 'summariseRooms(home, day)',
    to: 'summariseRooms(home, today)',
  },
  {
    fault: 'a reminder was missed',
    file: PLAN,
    from: '!time || !firstDue',
    to: '!time || !firstDue || firstDue > shiftDay(today, 1)',
  },
  { fault: 'an undelivered reminder was cancelled', file: PLAN, from: 'isUnattended && held', to: 'false' },
  {
    fault: /nothing due|count was wrong/,
    file: 'core/src/pausing.ts',
    from: 'pauseEnd(home, chore.roomId)',
    to: "''",
  },
  { fault: 'a repeat was missed', file: PLAN, from: 'staysDue(home) ?', to: 'false ?' },
  { fault: 'a repeat was missed', file: PLAN, from: 'daysPassedOver === 0', to: 'false' },
  { fault: 'a repeat was missed', file: PLAN, from: 'daysPassedOver < 7', to: 'false' },
  {
    fault: /nothing due|two reminders|count was wrong/,
    file: PLAN,
    from: 'daysPassedOver === 0',
    to: 'true',
  },
  { fault: 'a reminder came with nothing due', file: PLAN, from: 'daysPassedOver < 7', to: 'true' },
  {
    fault: 'a day had two reminders',
    file: LOG,
    from: 'if (!repeat) return lastByOldClock(entry, now);',
    to: 'return lastByOldClock({ ...entry, repeat: undefined }, now);',
  },
  {
    fault: 'a reminder was planned with nothing ahead',
    file: 'mobile/src/services/reminders/reminders.ts',
    from: 'await scheduler.cancelAll()',
    to: '',
  },
])('without `$from`, $fault', async ({ fault, ...mutation }) => {
  const mutant = withRuleRemoved(mutation, () => require('../support/reminderYear'));
  expect(await firstFailure(mutant.simulateYear, 60)).toMatch(fault);
});
