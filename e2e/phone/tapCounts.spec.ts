import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createCallFixture } from '../../dev/testing/callFixtures';
import { createPmJob } from '../../dev/testing/pmFixtures';
import { createMachine, createTestShop } from '../../dev/testing/testShop';
import { getButton, pressButton, selectOption, selectTab, test } from '../support/phone';

test('a timer starts in two taps from My Work', async ({ openPhone }) => {
  const { shop } = await createCallFixture();
  const phone = await openPhone(shop.technician);

  await pressButton(phone, /^Call 1/);
  await pressButton(phone, 'Start timer');

  await expect(getButton(phone, 'Stop timer')).toBeVisible();
});

test('a checklist item is answered in three taps from My Work', async ({ openPhone }) => {
  const shop = await createTestShop();
  await createPmJob(shop, await createMachine(shop));
  const phone = await openPhone(shop.technician);

  await selectTab(phone, 'PM 1');
  await pressButton(phone, /^250-hour service/);
  await selectOption(phone, 'Pass: Change engine oil');

  await expect(phone.getByText('1 of 2 items answered')).toBeVisible();
});

for (const { isMachineDown, answer } of [
  { isMachineDown: false, answer: 'Stop timer and complete' },
  { isMachineDown: true, answer: 'Back in service' },
]) {
  test(`a running call with findings is completed in three taps, ending with "${answer}"`, async ({
    openPhone,
  }) => {
    const { shop, call, fetchCall } = await createCallFixture({ isMachineDown });
    const { technician } = shop;
    await technician.applyOperation('startTimer', { jobId: call.id, laborEntryId: randomUUID() });
    await technician.applyOperation('saveFindings', {
      jobId: call.id,
      findings: 'Valve replaced.',
    });
    const phone = await openPhone(technician);

    await pressButton(phone, /^Call 1 In progress/);
    await pressButton(phone, 'Complete');
    await pressButton(phone, answer);

    await expect.poll(fetchCall).toMatchObject({ status: 'completed' });
  });
}
