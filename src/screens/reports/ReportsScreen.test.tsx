import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createCallFixture } from '../../../dev/testing/callFixtures';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../dev/testing/renderApp';
import { waitUntil } from '../../../dev/testing/TestPhone';
import { createCall, createUser } from '../../../dev/testing/testShop';

/** Machine U-104 has three completed calls and one open call, all assigned to Marco Ortiz. */
async function renderReports() {
  const { shop, machine } = await createCallFixture();
  for (let index = 0; index < 3; index++) {
    const { id } = await createCall(shop, machine);
    await shop.technician.applyOperation('completeCall', { jobId: id, findings: 'Repaired.' });
  }
  const phone = await renderApp(shop.dispatcher);
  await pressControl('tab', 'Reports');
  await screen.findByText('Completion rate');
  return { shop, machine, phone };
}

async function enterCustomRange(from, to) {
  await pressButton(/^Date range/);
  await pressControl('radio', 'Custom range');
  await pressButton(/^From/);
  await enterText('From', from);
  await pressButton(/^To/);
  await enterText('To', to);
}

test('shows 75% for three completed calls and one open call', async () => {
  await renderReports();

  expect(await screen.findByLabelText('Completion rate: 75%. 3 of 4 calls')).toBeOnTheScreen();
});

test('shows each technician’s load', async () => {
  await renderReports();

  expect(await screen.findByText('1 call · 0 PM')).toBeOnTheScreen();
});

test('shows dashes for a range without calls', async () => {
  await renderReports();

  await pressButton(/^Date range/);
  await pressControl('radio', 'Last month');

  expect(await screen.findByLabelText(/^Completion rate: –/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Median turnaround: –/)).toBeOnTheScreen();
});

test('counts a call on the last evening of a range in the company’s time zone', async () => {
  const { shop, machine } = await renderReports();
  await shop.dispatcher.applyOperation(
    'createCall',
    {
      id: randomUUID(),
      machineId: machine.id,
      customerName: 'Harbor Steel',
      complaint: 'No start.',
      priority: 'low',
    },
    new Date('2025-03-31T17:30:00-07:00'),
  );

  await enterCustomRange('2025-03-01', '2025-03-31');
  await pressButton('Show report');

  expect(await screen.findByText('0 of 1 call')).toBeOnTheScreen();
});

test('refuses a range that ends before it starts', async () => {
  await renderReports();

  await enterCustomRange('2025-03-31', '2025-03-01');

  expect(
    await screen.findByRole('button', { name: 'Show report', disabled: true }),
  ).toBeOnTheScreen();
});

test('limits the figures to one technician', async () => {
  const { shop, phone } = await renderReports();
  await createUser(shop.admin, 'Priya Raman', 'technician');
  await phone.syncRecords();

  await pressButton(/^Technician/);
  await pressControl('radio', 'Priya Raman');

  expect(await screen.findByText('0 of 0 calls')).toBeOnTheScreen();
});

test('opens a repeat machine', async () => {
  await renderReports();

  await pressButton(/^U-104, .*4 calls$/);

  expect(await screen.findByText('Service history')).toBeOnTheScreen();
});

test('shows the last result and its time after an offline restart', async () => {
  const { phone } = await renderReports();
  await waitUntil(() => phone.hasStoredText('completionRate'));
  await phone.disconnectNetwork();

  await restartApp(phone);
  await pressControl('tab', 'Reports');

  expect(await screen.findByText(/^Last result, from /)).toBeOnTheScreen();
  expect(screen.getByText('75%')).toBeOnTheScreen();
});
