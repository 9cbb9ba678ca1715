// `npm run screenshots`: captures the README's images from the sample shop.
import type { Page } from '@playwright/test';
import { signInToOffice } from '../support/office';
import { pressButton, selectTab, test } from '../support/phone';
import { DISPATCHER_LOGIN, TECHNICIAN_LOGINS } from '../../dev/logins';
import { seedShop } from '../../dev/seed/seedShop';
import { getTestServerUrl } from '../../dev/testing/testShop';

const OUTPUT_DIRECTORY = 'docs/images';
const SETTLING_TIME_MS = 1500;
const HIDDEN_NOTIFICATIONS_STYLE = 'aside { display: none }';
const PHONE_ROW_STYLE = `
  body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 4px }
  img { width: 300px; border: 6px solid #161b22; border-radius: 30px }`;

test.beforeAll(() => seedShop(getTestServerUrl(), process.env.TEST_DATABASE_URL!));

test('office', async ({ page, openPhone }) => {
  // The board shows which assignments have reached a phone.
  await Promise.all(TECHNICIAN_LOGINS.map(login => openPhone(login)));
  await page.setViewportSize({ width: 1600, height: 760 });
  await signInToOffice(page, DISPATCHER_LOGIN, '/dispatch');
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLING_TIME_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/office.png` });
});

test('phone', async ({ page, openPhone }) => {
  const phone = await openPhone(TECHNICIAN_LOGINS[0]);
  const images = [await captureImageTag(phone)];

  await pressButton(phone, /In progress U-104/);
  images.push(await captureImageTag(phone));

  await pressButton(phone, 'Back');
  await selectTab(phone, /^PM/);
  await phone
    .getByRole('button', { name: /hour service/ })
    .first()
    .click();
  await phone.getByRole('radio', { name: /^Pass/ }).first().click();
  images.push(await captureImageTag(phone));

  await pressButton(phone, 'Machine History');
  await selectTab(phone, 'Meter');
  images.push(await captureImageTag(phone));

  await page.setContent(`<!doctype html><style>${PHONE_ROW_STYLE}</style>${images.join('')}`);
  await page
    .locator('body')
    .screenshot({ path: `${OUTPUT_DIRECTORY}/phone.png`, omitBackground: true });
});

async function captureImageTag(phone: Page): Promise<string> {
  await phone.waitForTimeout(SETTLING_TIME_MS);
  const png = await phone.screenshot({ style: HIDDEN_NOTIFICATIONS_STYLE });
  return `<img src="data:image/png;base64,${png.toString('base64')}">`;
}
