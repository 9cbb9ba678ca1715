import { expect } from '@playwright/test';
import { createPmJob } from '../../dev/testing/pmFixtures';
import { createMachine, createTestShop } from '../../dev/testing/testShop';
import { fetchHistoryPage } from '../../src/api/machineHistory';
import { enterText, pressButton, selectOption, selectTab, takePhoto, test } from '../support/phone';

const NOTE = 'Lift hose chafed at the frame clamp.';

async function recordPmWork(phone) {
  await pressButton(phone, 'Start timer');
  await selectOption(phone, 'Pass: Change engine oil');
  await selectOption(phone, 'Fail: Inspect hoses');
  await pressButton(phone, 'Write note: Inspect hoses');
  await enterText(phone, 'Note', NOTE);
  for (const name of ['Photo 1: Pending', 'Photo 2: Pending']) {
    await takePhoto(phone.getByRole('button', { name: 'Take photo: Inspect hoses' }));
    await expect(phone.getByRole('button', { name })).toBeVisible();
  }
  await pressButton(phone, 'Parts and fluids, Add');
  await enterText(phone, 'Part or fluid', 'Oil filter');
  await pressButton(phone, 'Save part');
}

async function finishWithFollowUpCall(phone) {
  await pressButton(phone, 'Return to service');
  await enterText(phone, 'Hours', '760');
  await pressButton(phone, 'Save reading');
  await pressButton(phone, 'Finish and create call');
  await pressButton(phone, 'Technician: Unassigned');
  await selectOption(phone, 'Marco Ortiz');
  await pressButton(phone, 'Save call');
}

test('a PM completed offline syncs with the follow-up call of its failed item', async ({
  openPhone,
}) => {
  const shop = await createTestShop();
  const machine = await createMachine(shop);
  await createPmJob(shop, machine);
  const phone = await openPhone(shop.technician);
  await selectTab(phone, 'PM 1');

  await phone.context().setOffline(true);
  await pressButton(phone, /^250-hour service/);
  await recordPmWork(phone);
  await finishWithFollowUpCall(phone);
  await selectTab(phone, 'Calls 1');
  await phone.context().setOffline(false);

  await pressButton(phone, /^Call 1/);
  await expect(phone.getByText(`Inspect hoses: ${NOTE}`)).toBeVisible();
  await pressButton(phone, 'Photos, 2');
  await expect(phone.getByRole('button', { name: /Uploaded/ }).locator('img')).toHaveCount(2);
  expect((await fetchHistoryPage(shop.dispatcher.client, machine.id, null)).pmJobs).toMatchObject([
    {
      status: 'completed',
      checklist: [{ result: 'pass' }, { result: 'fail', note: NOTE }],
      laborEntries: [{ endAt: expect.any(String) }],
      parts: [{ name: 'Oil filter' }],
      photos: [{ checklistItemId: expect.any(String) }, { checklistItemId: expect.any(String) }],
      readings: [{ hours: 760 }],
    },
  ]);
});
