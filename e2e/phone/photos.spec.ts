import { expect, type Page } from '@playwright/test';
import {
  createCall,
  createMachine,
  createTestShop,
  type TestShop,
} from '../../dev/testing/testShop';
import { getButton, takePhoto, test } from '../support/phone';

let shop: TestShop;

test.beforeEach(async () => {
  shop = await createTestShop();
  await createCall(shop, await createMachine(shop));
});

async function openPhotos(phone: Page) {
  await getButton(phone, /U-104/).click();
  await getButton(phone, 'Photos, Add').click();
}

async function viewUploadedPhoto(phone: Page) {
  await openPhotos(phone);
  await takePhoto(getButton(phone, 'Take photo'));
  await getButton(phone, 'Photo 1: Uploaded').click();
}

test('a denied camera permission leads to Settings, after which capture works', async ({
  openPhone,
}) => {
  const phone = await openPhone(shop.technician, { deniedPermissions: ['camera'] });
  await openPhotos(phone);

  await getButton(phone, 'Take photo').click();
  await expect(phone.getByText('Wrenchline needs the camera')).toBeVisible();
  await getButton(phone, 'Open Settings').click();
  await takePhoto(getButton(phone, 'Take photo'));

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

  await getButton(phone, 'Remove photo').click();
  await getButton(phone, 'Remove').click();

  await expect
    .poll(async () => (await shop.dispatcher.client.get('/sync')).data.changes.calls[0].photos)
    .toEqual([]);
});
