import { firstFailure } from '../../../test-support/chance';
import { withRuleRemoved } from '../support/mutant';
import { simulateYear } from '../support/reminderYear';

const PLAN = 'core/src/reminderPlan.ts';

test('through random years of ticks, edits, closed days, flights and clock changes, every rule holds', async () => {
  expect(await firstFailure(simulateYear, 40)).toBeNull();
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
  { fault: 'a reminder was missed', file: PLAN, from: 'isAwaitingDelivery(pendingAt, now))', to: 'false)' },
  {
    fault: 'there was more than one entry',
    file: 'mobile/src/services/reminders/reminders.ts',
    from: 'await scheduler.cancelAll()',
    to: '',
  },
])('without `$from`, $fault', async ({ fault, ...mutation }) => {
  const mutant = withRuleRemoved(mutation, () => require('../support/reminderYear'));
  expect(await firstFailure(mutant.simulateYear, 10)).toContain(fault);
});
