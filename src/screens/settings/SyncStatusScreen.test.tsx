import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { createMachine, createTestShop } from '../../../dev/testing/testShop';

const MACHINE_FIELDS = { unitNumber: 'U-104', serial: '', make: '', model: '', description: '' };

/** The phone creates U-104 offline while the office does the same. */
async function renderRejectedChange() {
  const shop = await createTestShop();
  const phone = await renderApp(shop.dispatcher);
  await phone.disconnectNetwork();
  await phone.saveOperation('createMachine', { id: randomUUID(), ...MACHINE_FIELDS });
  const officeMachine = await createMachine(shop);
  await phone.connectNetwork();
  await pressButton('1 unsynced');
  return { shop, phone, officeMachine };
}

test('explains a rejected change in the user’s words', async () => {
  await renderRejectedChange();

  expect(
    await screen.findByText('Another machine already has this unit number.'),
  ).toBeOnTheScreen();
});

test('sends a rejected change again on Retry', async () => {
  const { shop, phone, officeMachine } = await renderRejectedChange();
  await shop.admin.applyOperation('updateMachine', {
    machineId: officeMachine.id,
    unitNumber: 'U-105',
  });

  await pressButton('Retry');

  await screen.findByText('Everything is sent');
  expect(Object.keys(phone.view.machines)).toHaveLength(2);
});

test('drops a rejected change after Discard is confirmed', async () => {
  const { phone, officeMachine } = await renderRejectedChange();

  await pressButton('Discard');
  await screen.findByText('Discard this change?');
  await pressButton('Discard');

  await screen.findByText('Everything is sent');
  expect(Object.keys(phone.view.machines)).toEqual([officeMachine.id]);
});
