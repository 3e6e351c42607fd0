import { expect } from '@playwright/test';

const FRAME_MS = 16;
const LONGEST_STEP_PX = 110;

/**
 * Records every drawn row's place in its list, frame by frame. The page's timers and the browser's own
 * transitions are stopped and stepped together, so the result doesn't depend on how busy the machine is.
 */
export async function filmRows(app, frameMs = FRAME_MS) {
  const { page } = app;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  const frames = [];

  const snap = (ms) =>
    page.evaluate((step) => {
      for (const animation of document.getAnimations()) {
        const isOver = animation.currentTime + step >= animation.effect.getComputedTiming().endTime;
        if (isOver) animation.finish();
        else animation.currentTime += step;
      }
      const list = document.querySelector('[data-row]').parentElement;
      let scroller = list;
      while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
      const view = scroller.getBoundingClientRect();
      const rows = [...list.querySelectorAll('[role="checkbox"]')].map((box) => {
        const { top, bottom, left, right } = box.getBoundingClientRect();
        return [
          box.ariaLabel,
          {
            y: top - view.top + scroller.scrollTop,
            inSight: bottom > view.top && top < view.bottom,
            centre: [(left + right) / 2, (top + bottom) / 2],
            isChecked: box.ariaChecked === 'true',
          },
        ];
      });
      return { scrollTop: scroller.scrollTop, rows: Object.fromEntries(rows) };
    }, ms);

  frames.push(await snap(0));
  return {
    frames,
    async run(ms, eachFrame) {
      for (let left = ms; left > 0; left -= frameMs) {
        await eachFrame?.();
        await page.clock.runFor(frameMs);
        frames.push(await snap(frameMs));
      }
    },
    placesOf: (name) => [
      ...new Set(
        frames.filter(({ rows }) => rows[name]?.inSight).map(({ rows }) => Math.round(rows[name].y)),
      ),
    ],
  };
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
