import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { getTestServerUrl } from '../../dev/testing/testShop';
import type { Credentials } from '../../src/api/schema';

export function getOfficeUrl(path = '/') {
  return `${getTestServerUrl()}/office${path}`;
}

export async function submitSignInForm(page: Page, { email, password }: Credentials) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens `path` of the office app as `user`. */
export async function signInToOffice(page: Page, user: Credentials, path = '/') {
  await page.goto(getOfficeUrl(path));
  await submitSignInForm(page, user);
  await expect(page.getByRole('navigation', { name: 'Main' })).toBeVisible();
}

/** Opens a Select or a picker and chooses the option whose label contains `optionLabel`. */
export async function chooseOption(input: Locator, optionLabel: string) {
  await input.click();
  await input.page().getByRole('option', { name: optionLabel }).click();
}

/** Lets the server commit the next request to `urlPattern`, and fails it in the browser. */
export async function dropNextResponse(page: Page, urlPattern: string) {
  await page.route(urlPattern, route => route.fetch().then(() => route.abort()), { times: 1 });
}

/** Clicks `button` and returns the content of the file that it downloads. */
export async function readDownload(button: Locator) {
  const download = button.page().waitForEvent('download');
  await button.click();
  return readFile(await (await download).path());
}

/** Fails on any serious or critical axe violation in the page's current state. */
export async function expectNoAccessibilityViolations(page: Page) {
  // Text that is fading in has too little contrast.
  await expect
    .poll(() =>
      page.evaluate(() =>
        document.getAnimations().some(animation => animation instanceof CSSTransition),
      ),
    )
    .toBe(false);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const actual = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(actual).toEqual([]);
}
