const LONGEST_WAIT_FOR_CLICK_MS = 400;

/** Touches the screen by position, whatever is there. */
export async function fingerOn(app) {
  const { page } = app;
  const devTools = await page.context().newCDPSession(page);
  const send = (type, spot, at) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spot ? [{ x: spot[0], y: spot[1] }] : [],
      timestamp: at && at / 1000,
    });

  /** `at` stamps the events, as a phone does however busy the app is. */
  async function tap(spot, { whileDown, slideBy, at } = {}) {
    // The browser makes its click a moment after the finger lifts, unless the page has declined it.
    await page.evaluate(() => {
      window.touchHandled = new Promise((resolve) => {
        addEventListener('click', () => resolve(), { capture: true, once: true });
        addEventListener('touchend', (event) => event.defaultPrevented && resolve(), { once: true });
      });
    });
    await send('touchStart', spot, at);
    if (slideBy) await send('touchMove', [spot[0] + slideBy[0], spot[1] + slideBy[1]]);
    await whileDown?.();
    await send('touchEnd', null, at);
    await Promise.race([
      page.evaluate(() => window.touchHandled).catch(() => {}),
      page.waitForTimeout(LONGEST_WAIT_FOR_CLICK_MS),
    ]);
  }

  return {
    tap,
    /** On the page's own clock, which is stopped meanwhile so that a busy machine can't stretch the gaps. */
    async tapInTurn(spots, gap) {
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
      for (const spot of spots) {
        await tap(spot);
        await page.clock.runFor(gap);
      }
      await page.clock.resume();
    },
  };
}
