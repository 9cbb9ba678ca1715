import { expect, type Page } from '@playwright/test';
import {
  createCall,
  createMachine,
  createTestShop,
  type TestShop,
} from '../../dev/testing/testShop';
import { getButton, pressButton, takePhoto, test } from '../support/phone';

let shop: TestShop;

test.beforeEach(async () => {
  shop = await createTestShop();
  await createCall(shop, await createMachine(shop));
});

async function viewUploadedPhoto(phone: Page) {
  await pressButton(phone, /U-104/);
  await takePhoto(getButton(phone, 'Photos, Add'));
  await pressButton(phone, 'Photo 1: Uploaded');
}

test('a denied camera permission leads to Settings, after which capture works', async ({
  openPhone,
}) => {
  const phone = await openPhone(shop.technician, { deniedPermissions: ['camera'] });
  await pressButton(phone, /U-104/);

  await pressButton(phone, 'Photos, Add');
  await expect(phone.getByText('Wrenchline needs the camera')).toBeVisible();
  await pressButton(phone, 'Open Settings');
  await takePhoto(getButton(phone, 'Photos, Add'));

  await expect(getButton(phone, 'Photo 1: Uploaded')).toBeVisible();
});

test('a double tap enlarges the photo', async ({ openPhone }) => {
  const phone = await openPhone(shop.technician);
  await viewUploadedPhoto(phone);
  const photo = phone.getByLabel('Photo 1 of 1');

  await photo.dblclick();

  await expect
    .poll(async () => (await photo.boundingBox())!.width)
    .toBeGreaterThan(2 * phone.viewportSize()!.width);
});

test('a removed photo is removed from the job on the server', async ({ openPhone }) => {
  const phone = await openPhone(shop.technician);
  await viewUploadedPhoto(phone);

  await pressButton(phone, 'Remove photo');
  await pressButton(phone, 'Remove');

  await expect
    .poll(async () => (await shop.dispatcher.client.get('/sync')).data.changes.calls[0].photos)
    .toEqual([]);
});
