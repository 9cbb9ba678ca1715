import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import type { Credentials } from '../../src/api/schema';

interface PhoneOptions {
  deniedPermissions?: ('camera' | 'notifications')[];
  viewport?: { width: number; height: number };
}

type OpenPhone = (user?: Credentials, options?: PhoneOptions) => Promise<Page>;

/** Each `openPhone` call opens a phone with its own storage and network, and signs `user` in. */
export const test = baseTest.extend<{ openPhone: OpenPhone }>({
  openPhone: async ({ browser }, provideFixture) => {
    const phones: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await provideFixture(async (user, options = {}) => {
      const { deniedPermissions = [], viewport = { width: 390, height: 844 } } = options;
      const context = await browser.newContext({ viewport, hasTouch: true });
      const phone = await context.newPage();
      phones.push(phone);
      phone.on('pageerror', error => uncaughtErrors.push(error));
      const query = new URLSearchParams(deniedPermissions.map(name => ['deny', name]));
      await phone.goto(`${process.env.TEST_PREVIEW_URL}?${query}`);
      if (user) {
        await submitSignIn(phone, user);
        await expect(getPasswordInput(phone)).toBeHidden();
      }
      return phone;
    });
    await Promise.all(phones.map(phone => phone.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

async function submitSignIn(phone: Page, { email, password }: Credentials) {
  await phone.getByLabel('Email', { exact: true }).fill(email);
  await getPasswordInput(phone).fill(password);
  await phone.getByRole('button', { name: 'Sign in' }).click();
}

/** Excludes the notification banner, whose text can begin like that of a job's card. */
export function getButton(phone: Page, name: string | RegExp) {
  return phone.locator('#root').getByRole('button', { name, exact: true });
}

export function pressButton(phone: Page, name: string | RegExp) {
  return getButton(phone, name).click();
}

export function selectOption(phone: Page, name: string | RegExp) {
  return phone.getByRole('radio', { name }).click();
}

export function selectTab(phone: Page, name: string | RegExp) {
  return phone.getByRole('tab', { name }).click();
}

export function enterText(phone: Page, name: string, text: string) {
  return phone.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Presses `captureButton` and answers the camera with a JPEG of 2400 by 1800 pixels. */
export async function takePhoto(captureButton: Locator) {
  const phone = captureButton.page();
  const dataUri = await phone.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'slategray';
    context.fillRect(0, 0, 2400, 1800);
    context.fillStyle = 'orange';
    context.rotate(-0.4);
    context.fillRect(0, 1150, 1700, 280);
    return canvas.toDataURL('image/jpeg');
  });
  const [fileChooser] = await Promise.all([
    phone.waitForEvent('filechooser'),
    captureButton.click(),
  ]);
  const buffer = Buffer.from(dataUri.split(',')[1], 'base64');
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Answers the open scanner with `code`. */
export async function scanBarcode(phone: Page, code: string) {
  const input = phone.getByLabel('Barcode', { exact: true });
  await input.fill(code);
  await input.press('Enter');
}

/** The newest notification, which stays for five seconds. Clicking it presses the notification. */
export function getNotificationBanner(phone: Page) {
  return phone.getByRole('complementary', { name: 'Notifications' }).getByRole('button');
}

function getPasswordInput(phone: Page) {
  return phone.getByLabel('Password', { exact: true });
}
