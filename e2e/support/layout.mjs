/** As the browser's own setting does. */
export async function setTextSize(page, percent) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 0.16 * percent } });
}

/** The controls and texts that run off the side, and the controls under 44 px. A line that scrolls may run off. */
export const layoutFaults = (page) =>
  page
    .locator('[aria-checked], [role="tab"], button, input, select, textarea, [dir="auto"]')
    .evaluateAll((elements) =>
      elements.flatMap((element) => {
        const { left, right, width, height } = element.getBoundingClientRect();
        const isTooSmall = !element.matches('div[dir], span, h1') && Math.min(width, height) < 43.5;
        const scrolls = element.closest('[role="radiogroup"]')?.firstElementChild;
        const runsOff =
          (left < 0 || right > innerWidth + 0.5) &&
          !(scrolls && getComputedStyle(scrolls).overflowX === 'auto');
        return width > 0 && (runsOff || isTooSmall) ? (element.ariaLabel ?? element.textContent) : [];
      }),
    );
