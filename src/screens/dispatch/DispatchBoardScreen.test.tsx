import { screen } from '@testing-library/react-native';
import { createCallFixture } from '../../../dev/testing/callFixtures';
import { enterText, pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { renderCallDetail } from '../../../dev/testing/renderCallDetail';
import { createCall, createMachine } from '../../../dev/testing/testShop';

/** Call 1 is assigned and on U-104. Call 2 is unassigned and on U-221. */
async function renderBoard() {
  const { shop } = await createCallFixture();
  const machine = await createMachine(shop, { unitNumber: 'U-221' });
  await createCall(shop, machine, { assigneeId: null });
  await renderApp(shop.dispatcher);
}

async function listCallReferences() {
  return (await screen.findAllByText(/^Call \d$/)).map(reference => reference.props.children);
}

test('lists unassigned calls first', async () => {
  await renderBoard();

  expect(await listCallReferences()).toEqual(['Call 2', 'Call 1']);
});

test.each([
  ['Technician', 'Marco Ortiz', 'Call 1'],
  ['Status', 'New', 'Call 2'],
])('filters by %s', async (filterLabel, optionLabel, expectedReference) => {
  await renderBoard();

  await pressButton(new RegExp(`^${filterLabel}:`));
  await pressControl('radio', optionLabel);

  expect(await listCallReferences()).toEqual([expectedReference]);
});

test('searches by unit number', async () => {
  await renderBoard();

  await enterText('Call, unit or customer', 'u-221');

  expect(await listCallReferences()).toEqual(['Call 2']);
});

test('assigns a call from its card', async () => {
  await renderBoard();

  await pressButton('Assign Call 2');
  await pressControl('radio', 'Marco Ortiz');

  expect(await screen.findByText('2 open · 0 unassigned')).toBeOnTheScreen();
});

test('marks an assignment that has not reached the technician’s phone', async () => {
  await renderBoard();

  expect(await screen.findByText('Has not reached the phone yet')).toBeOnTheScreen();
});

test('shows the dispatcher’s own running timer', async () => {
  await renderCallDetail({ assigneeId: null }, 'dispatcher');
  await pressButton('Start timer');

  await pressButton('Back');

  expect(await screen.findByText('Call 1 · U-104')).toBeOnTheScreen();
});
