import { screen } from '@testing-library/react-native';
import { createSchedule } from '../../../../dev/testing/pmFixtures';
import { pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { recordPastReading } from '../../../../dev/testing/renderMachineDetail';
import { openPmJob, renderPmDetail } from '../../../../dev/testing/renderPmDetail';
import { createMachine, createTestShop, createUser } from '../../../../dev/testing/testShop';

test('starts a service that is due soon', async () => {
  const shop = await createTestShop();
  const machine = await createMachine(shop);
  await recordPastReading(shop, machine, 740);
  await createSchedule(shop, machine);
  await renderApp(shop.dispatcher);

  await pressControl('tab', 'PM 0');
  await pressButton('1 due soon');
  await pressButton('Start now');
  await pressButton('Create PM job');
  await pressButton('Back');
  await openPmJob();

  expect(await screen.findByText('0 of 2 items answered')).toBeOnTheScreen();
});

test('reassigns a PM job', async () => {
  const { shop, phone, syncPmJob } = await renderPmDetail('dispatcher');
  const technician = await createUser(shop.admin, 'Priya Raman', 'technician');
  await phone.syncRecords();

  await pressButton('Reassign');
  await pressControl('radio', 'Priya Raman');
  await screen.findByText('Assigned to Priya Raman');

  expect(await syncPmJob()).toMatchObject({ assigneeId: technician.id });
});

test('counts an unassigned PM job', async () => {
  await renderPmDetail('dispatcher');

  await pressButton('Reassign');
  await pressControl('radio', 'Unassigned');
  await pressButton('Back');

  expect(await screen.findByText('1 open · 1 unassigned')).toBeOnTheScreen();
});
