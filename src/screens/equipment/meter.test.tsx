import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { addYears } from 'date-fns';
import { createSchedule } from '../../../dev/testing/pmFixtures';
import { pressButton, pressControl } from '../../../dev/testing/renderApp';
import {
  recordPastReading,
  renderMachineDetail,
  submitReading,
} from '../../../dev/testing/renderMachineDetail';

/** The machine has a 250-hour schedule for the technician whose phone is rendered. */
async function renderMeter({ meterHours, lastDoneHours = meterHours }) {
  const rendered = await renderMachineDetail('technician', async (shop, machine) => {
    await recordPastReading(shop, machine, meterHours);
    await createSchedule(shop, machine, lastDoneHours);
  });
  await pressControl('tab', 'Meter');
  return rendered;
}

async function addReading(hours) {
  await pressButton('Add reading');
  await submitReading(hours);
}

function waitForMeter(hours) {
  return screen.findByLabelText(`Meter at ${hours} h`);
}

test('puts a PM job in the assignee’s PM tab when a reading passes the interval', async () => {
  await renderMeter({ meterHours: 500 });

  await addReading('760');
  await pressButton('Back');
  await pressControl('tab', 'My Work');
  await pressControl('tab', 'PM 1');

  expect(await screen.findByText('250-hour service')).toBeOnTheScreen();
});

test.each([
  ['750', 'Due in 0.1 h'],
  ['750.1', 'Due now'],
])('compares a reading of %s exactly with a threshold of 750.1', async (hours, expectedText) => {
  await renderMeter({ meterHours: 500.1 });

  await addReading(hours);
  await pressControl('tab', 'Schedules');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('warns of a reading that adds more hours than have elapsed', async () => {
  await renderMeter({ meterHours: 1200 });

  await addReading('12100');

  expect(await screen.findByText(/^Adds 10,900 h/)).toBeOnTheScreen();
});

test('cancels the PM job of a reading that is voided', async () => {
  const { syncShop } = await renderMeter({ meterHours: 1200 });
  await addReading('12100');
  await pressButton('Save anyway');

  await pressButton('Void 12,100 h');
  await pressButton('Void reading');
  await addReading('1210');
  await waitForMeter('1,210');

  expect(await syncShop()).toMatchObject({
    machines: [{ lastMeterHours: 1210 }],
    pmJobs: [{ status: 'cancelled' }],
  });
});

test('keeps the meter when an earlier reading arrives late', async () => {
  const { shop, machine, phone } = await renderMeter({ meterHours: 100 });
  await addReading('300');

  await recordPastReading(shop, machine, 200);
  await phone.syncRecords();
  await screen.findByText('200 h');

  expect(await waitForMeter('300')).toBeOnTheScreen();
});

test('ranks a new reading above one from a clock that is a year ahead', async () => {
  const { shop, machine, phone, syncShop } = await renderMeter({ meterHours: 100 });
  const skewedReading = { id: randomUUID(), machineId: machine.id, hours: 200 };
  await shop.dispatcher.applyOperation('recordReading', skewedReading, addYears(new Date(), 1));
  await phone.syncRecords();

  await addReading('201');
  await waitForMeter('201');

  expect((await syncShop()).machines).toMatchObject([{ lastMeterHours: 201 }]);
});

test('keeps the remaining hours when the meter is replaced', async () => {
  const { syncShop } = await renderMeter({ meterHours: 5000, lastDoneHours: 4900 });

  await pressButton('Replace meter');
  await pressButton('Save replacement');
  await pressControl('tab', 'Schedules');

  expect(await screen.findByText('Due in 150 h')).toBeOnTheScreen();
  expect((await syncShop()).schedules).toMatchObject([{ nextDueHours: 150 }]);
});

test('does not let a technician void someone else’s reading', async () => {
  await renderMeter({ meterHours: 500 });

  await waitForMeter('500');

  expect(screen.queryByRole('button', { name: /Void/ })).not.toBeOnTheScreen();
});
