import { expect } from '@playwright/test';

const FRAME_MS = 16;
const LONGEST_STEP_PX = 110;

/** Runs in the page, on its own clock: steps the browser's animations, and notes where everything is. */
function startFilming(frameMs) {
  function snap(step) {
    for (const animation of document.getAnimations()) {
      if (animation.playState === 'finished') continue;
      const isOver = animation.currentTime + step >= animation.effect.getComputedTiming().endTime;
      if (isOver) animation.finish();
      else animation.currentTime += step;
    }
    const list = document.querySelector('[data-row]')?.parentElement;
    if (!list) return;
    let scroller = list;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    const view = scroller.getBoundingClientRect();
    const rows = [...list.querySelectorAll('[role="checkbox"]')].map((box) => {
      const { top, bottom, left, right } = box.getBoundingClientRect();
      const row = {
        y: top - view.top + scroller.scrollTop,
        inSight: bottom > view.top && top < view.bottom,
        isWhole: top >= view.top - 1 && bottom <= view.bottom,
        centre: [(left + right) / 2, (top + bottom) / 2],
        isChecked: box.ariaChecked === 'true',
      };
      return [box.ariaLabel, row];
    });
    const rules = [...list.querySelectorAll('[data-testid="rule"]')]
      .map((rule) => rule.getBoundingClientRect().bottom - view.top)
      .filter((y) => y > 0 && y < view.height)
      .sort((a, b) => a - b);
    window.film.push({
      scrollTop: scroller.scrollTop,
      height: view.height,
      rules,
      rows: Object.fromEntries(rows),
    });
  }
  window.film = [];
  snap(0);
  setInterval(snap, frameMs, frameMs);
}

/**
 * Records every drawn row's place in its list, frame by frame. The page's timers and the browser's own
 * animations are stopped and stepped together, so the result doesn't depend on how busy the machine is.
 */
export async function filmRows(app, frameMs = FRAME_MS) {
  const { page } = app;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.evaluate(startFilming, frameMs);
  const frames = [];
  const collect = async () => frames.push(...(await page.evaluate(() => window.film.splice(0))));

  await collect();
  return {
    frames,
    async run(ms, eachFrame) {
      const step = eachFrame ? frameMs : ms;
      for (let left = ms; left > 0; left -= step) {
        await eachFrame?.();
        await page.clock.runFor(step);
      }
      await collect();
    },
    /** The frame that was on screen `ms` ago. */
    seen: (ms = 0) => frames.at(-1 - Math.round(ms / frameMs)) ?? frames[0],
    placesOf: (name) => [
      ...new Set(
        frames.filter(({ rows }) => rows[name]?.inSight).map(({ rows }) => Math.round(rows[name].y)),
      ),
    ],
  };
}

/** From the top of the list to its foot, no two rules are nearer than `least` or further apart than `most`. */
export function expectEvenRules(frames, least, most) {
  const faults = frames.flatMap(({ rules, height }, index) => {
    const gaps = rules.map((y, at) => y - (rules[at - 1] ?? 0));
    const isEven = gaps.every((gap) => gap > least - 1 && gap < most + 1) && height - rules.at(-1) < most + 1;
    return isEven ? [] : `frame ${index}: rules at ${rules.map(Math.round)}`;
  });
  expect(faults).toEqual([]);
}

/** No row in sight leaps, appears from nowhere or vanishes. */
export function expectNoJumps(frames) {
  const jumps = frames.slice(1).flatMap(({ rows }, index) => {
    const before = frames[index].rows;
    return Object.keys({ ...before, ...rows })
      .filter((name) => before[name]?.inSight || rows[name]?.inSight)
      .filter((name) => !(Math.abs(rows[name]?.y - before[name]?.y) < LONGEST_STEP_PX))
      .map((name) => `frame ${index}: ${name} went from ${before[name]?.y} to ${rows[name]?.y}`);
  });
  expect(jumps).toEqual([]);
}
