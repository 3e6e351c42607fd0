import { apiCalls } from '../../test-support/apiCalls.js';
import { expect } from '@playwright/test';

/** Shares the home, and returns how to change a chore as another member would. It resolves once that shows. */
export async function otherPhoneOf(app) {
  const code = await app.share();
  const api = apiCalls(app.url);

  async function change(name, fields) {
    const chore = (await app.storedChores()).find((stored) => stored.name === name);
    const updatedAt = new Date(
      Math.max(await app.page.evaluate(() => Date.now()), Date.parse(chore.updatedAt)) + 1,
    ).toISOString();
    await api.push(code, { rooms: [], chores: [{ ...chore, ...fields(chore, updatedAt), updatedAt }] });
    await expect(async () => {
      await app.button('Refresh').dispatchEvent('click');
      expect((await app.storedChores()).find(({ id }) => id === chore.id).updatedAt).toBe(updatedAt);
    }).toPass({ intervals: [30] });
  }

  return {
    edit: (name, fields) => change(name, () => fields),
    tick: (name) =>
      change(name, (chore, now) => ({
        lastDoneAt: now,
        lastDoneBy: 'other',
        prevDueDate: chore.dueDate,
        dueDate: '2027-01-13',
      })),
  };
}
