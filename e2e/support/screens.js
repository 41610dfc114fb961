import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

/** Covered screens stay in the page, so a search by text must keep to the one on top. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const tab = (page, name) => page.getByRole('tab', { name });

export const expectPath = (page, path) =>
  expect(page).toHaveURL((url) => url.pathname === `/app${path}`);

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
  expect(serious).toEqual([]);
}

/** Runs in the page. The app clips what overflows, so text past the edge is what gives it away. */
function findTextPastEdge() {
  const isInSidewaysScroller = (element) =>
    Boolean(element) &&
    (element.matches('.leaflet-container') ||
      /auto|scroll/.test(getComputedStyle(element).overflowX) ||
      isInSidewaysScroller(element.parentElement));

  return [...document.querySelectorAll('div[dir], h1, h2, h3, button, input, select, textarea')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
    .filter((element) => !isInSidewaysScroller(element))
    .map((element) => element.textContent || element.outerHTML);
}

export async function expectNoSidewaysScroll(page) {
  await expect.poll(() => page.evaluate(findTextPastEdge)).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth <= innerWidth)).toBe(true);
}

/** Saves the picture in $SCREENSHOT_DIR, or with the test's other results. */
export function screenshot(page, name) {
  const folder = process.env.SCREENSHOT_DIR ?? test.info().outputDir;
  return page.screenshot({ path: `${folder}/${name}.png` });
}

/** The checks that every screen must pass, at the page's own width and at 320. */
export async function checkScreen(page, name) {
  const size = page.viewportSize();
  await expectAccessible(page);
  await screenshot(page, name);
  await page.setViewportSize({ width: 320, height: 640 });
  await expectNoSidewaysScroll(page);
  await screenshot(page, `${name}-320`);
  await page.setViewportSize(size);
}
