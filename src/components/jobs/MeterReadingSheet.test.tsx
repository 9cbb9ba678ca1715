import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'node:crypto';
import { enterText, pressButton } from '../../../dev/testing/renderApp';
import { renderCallDetail } from '../../../dev/testing/renderCallDetail';

/** The machine's last reading is 1,200 h, taken ten days ago. */
async function submitReading(text) {
  const { shop, machine, phone, syncCall } = await renderCallDetail();
  const lastReading = { id: randomUUID(), machineId: machine.id, hours: 1200 };
  await shop.dispatcher.applyOperation('recordReading', lastReading, subDays(new Date(), 10));
  await phone.syncRecords();
  await pressButton('Meter reading');
  await enterText('Hours', text);
  await pressButton('Save reading');
  return { syncCall };
}

test('warns of a reading below the last one without saving it', async () => {
  const { syncCall } = await submitReading('1150');

  await screen.findByText('Lower than last reading 1,200 h');
  expect(await syncCall()).toMatchObject({ readings: [] });
});

test('saves a lower reading after confirmation', async () => {
  const { syncCall } = await submitReading('1150');

  await pressButton('Save anyway');

  await screen.findByText('Reading saved');
  expect(await syncCall()).toMatchObject({ readings: [{ hours: 1150 }] });
});

test('keeps the typed reading when the warning is declined', async () => {
  await submitReading('12100');

  await pressButton('Change reading');

  expect(await screen.findByLabelText('Hours')).toHaveDisplayValue('12100');
});

test('reads a comma before three digits as digit grouping', async () => {
  const { syncCall } = await submitReading('1,250');

  await screen.findByText('Reading saved');
  expect(await syncCall()).toMatchObject({ readings: [{ hours: 1250 }] });
});

test('rejects a negative reading', async () => {
  await submitReading('-1');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a number from 0/);
});

test('voids a mistyped reading from the job', async () => {
  const { syncCall } = await submitReading('12100');
  await pressButton('Save anyway');
  await pressButton(/^Meter reading, 12,100 h/);

  await pressButton('Mistyped? Void 12,100 h');
  await pressButton('Void reading');

  await screen.findByText(/^Last reading 1,200 h/);
  expect(await syncCall()).toMatchObject({ readings: [] });
});
