import { expect } from '@playwright/test';
import { createCallFixture, fetchMachineCalls } from '../../dev/testing/callFixtures';
import { createCall, createMachine, createTestShop, createUser } from '../../dev/testing/testShop';
import {
  enterText,
  getButton,
  getNotificationBanner,
  pressButton,
  scanBarcode,
  selectOption,
  takePhoto,
  test,
} from '../support/phone';

const FINDINGS = 'Replaced the holding valve.';

async function submitNewCall(phone) {
  await pressButton(phone, 'New Call');
  await pressButton(phone, 'Scan label');
  await scanBarcode(phone, 'u-104');
  await enterText(phone, 'Customer', 'Ridgeway Builders');
  await enterText(phone, 'Complaint', 'Boom drifts down under load.');
  await pressButton(phone, 'Technician: Unassigned');
  await selectOption(phone, 'Marco Ortiz');
  await pressButton(phone, 'Save call');
}

async function addPart(phone, name) {
  await pressButton(phone, 'Parts, Add');
  await enterText(phone, 'Part or fluid', name);
  await pressButton(phone, 'Save part');
}

test('a dispatcher sees the call that a technician timed and completed', async ({ openPhone }) => {
  const shop = await createTestShop();
  await createMachine(shop);
  const dispatcherPhone = await openPhone(shop.dispatcher);
  const technicianPhone = await openPhone(shop.technician);

  await submitNewCall(dispatcherPhone);
  await expect(dispatcherPhone.getByText(/^Reached the phone/)).toBeVisible();

  await pressButton(technicianPhone, /^Call 1/);
  await pressButton(technicianPhone, 'Start timer');
  await enterText(technicianPhone, 'Findings', FINDINGS);
  await pressButton(technicianPhone, 'Stop timer');
  await expect(technicianPhone.getByText('1 min logged')).toBeVisible();
  await pressButton(technicianPhone, 'Complete');

  await pressButton(dispatcherPhone, 'Recently closed, 1');
  await pressButton(dispatcherPhone, /^Call 1 Completed/);
  await expect(dispatcherPhone.getByText(FINDINGS)).toBeVisible();
  await expect(dispatcherPhone.getByRole('button', { name: 'Labor, 1 min' })).toBeVisible();
});

test('a call created and completed offline reaches the server whole', async ({ openPhone }) => {
  const shop = await createTestShop();
  const machine = await createMachine(shop);
  const phone = await openPhone(shop.technician);
  await expect(phone.getByText('No work assigned')).toBeVisible();
  await phone.context().setOffline(true);

  await submitNewCall(phone);
  await pressButton(phone, /^Number pending/);
  await pressButton(phone, 'Start timer');
  await enterText(phone, 'Findings', FINDINGS);
  await addPart(phone, 'Holding valve');
  await takePhoto(getButton(phone, 'Photos, Add'));
  await expect(phone.getByRole('button', { name: 'Photo 1: Pending' })).toBeVisible();
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Complete');
  await pressButton(phone, 'Stop timer and complete');
  await expect(phone.getByRole('button', { name: /unsynced/ })).toBeVisible();
  await phone.context().setOffline(false);

  await expect
    .poll(() => fetchMachineCalls(shop, machine))
    .toMatchObject([
      {
        status: 'completed',
        findings: FINDINGS,
        laborEntries: [{ endAt: expect.any(String) }],
        parts: [{ name: 'Holding valve' }],
        photos: [{ isDamage: false }],
      },
    ]);
});

test('a second technician finishes a call that was waiting for a part', async ({ openPhone }) => {
  const { shop, fetchCall } = await createCallFixture();
  const colleague = await createUser(shop.admin, 'Noor Haddad', 'technician');
  const firstPhone = await openPhone(shop.technician);
  await pressButton(firstPhone, /^Call 1/);
  await pressButton(firstPhone, 'Start timer');
  await enterText(firstPhone, 'Findings', FINDINGS);
  await pressButton(firstPhone, 'Put On Hold');
  await enterText(firstPhone, 'Reason', 'Waiting for a valve');
  await pressButton(firstPhone, 'Put On Hold');

  const dispatcherPhone = await openPhone(shop.dispatcher);
  await pressButton(dispatcherPhone, /^Call 1 On hold/);
  await pressButton(dispatcherPhone, 'Reassign Call 1');
  await selectOption(dispatcherPhone, 'Noor Haddad');
  const secondPhone = await openPhone(colleague);
  await pressButton(secondPhone, /^Call 1 On hold/);
  await pressButton(secondPhone, 'Start timer');
  await pressButton(secondPhone, 'Stop timer');
  await expect(getButton(secondPhone, 'Start timer')).toBeVisible();
  await pressButton(secondPhone, 'Complete');

  await expect.poll(fetchCall).toMatchObject({
    status: 'completed',
    findings: FINDINGS,
    laborEntries: [{ userId: shop.technician.id }, { userId: colleague.id }],
  });
});

test('the notification of an assignment opens its call', async ({ openPhone }) => {
  const shop = await createTestShop();
  const phone = await openPhone(shop.technician);

  await createCall(shop, await createMachine(shop));
  await getNotificationBanner(phone).click();

  await expect(phone.getByRole('heading', { name: 'Call 1' })).toBeVisible();
});

test('a customer signs a call', async ({ openPhone }) => {
  const { shop, fetchCall } = await createCallFixture();
  const phone = await openPhone(shop.technician);
  await pressButton(phone, /^Call 1/);
  await pressButton(phone, 'Customer sign-off, Optional');

  await enterText(phone, 'Signed by', 'Sam Lee');
  const signaturePad = phone.getByRole('img', { name: /signature/i });
  await signaturePad.dragTo(signaturePad, {
    sourcePosition: { x: 40, y: 40 },
    targetPosition: { x: 200, y: 90 },
    steps: 5,
  });
  await pressButton(phone, 'Save signature');

  await expect
    .poll(fetchCall)
    .toMatchObject({ signature: { signerName: 'Sam Lee', path: expect.stringMatching(/^M.* L/) } });
});

test('a long part name leaves its quantity and Remove on a narrow screen', async ({
  openPhone,
}) => {
  const { shop } = await createCallFixture();
  const phone = await openPhone(shop.technician, { viewport: { width: 320, height: 640 } });
  await pressButton(phone, /^Call 1/);
  await addPart(phone, 'W'.repeat(80));
  await pressButton(phone, /^Parts, 1/);

  // The browser has no font scale, so this applies the largest size that the app allows.
  await phone.addStyleTag({
    content: '[dir] { font-size: 32px !important; line-height: 44px !important; }',
  });

  for (const element of [phone.getByText('1 ea'), phone.getByRole('button', { name: /^Remove/ })]) {
    await element.scrollIntoViewIfNeeded();
    await expect(element).toBeInViewport({ ratio: 1 });
  }
});
