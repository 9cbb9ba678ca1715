import { screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { enterText, pressButton } from '../../../dev/testing/renderApp';
import { renderCallDetail } from '../../../dev/testing/renderCallDetail';

async function enterTime(label, timeOfDay) {
  await pressButton(new RegExp(`^${label}:`));
  await enterText(label, `${format(subDays(new Date(), 1), 'yyyy-MM-dd')} ${timeOfDay}`);
  await pressButton('Done');
}

async function addEntry(startTime, endTime) {
  await pressButton('Labor');
  await pressButton('Add time');
  await enterTime('Start', startTime);
  await enterTime('End', endTime);
  await pressButton('Save time');
}

test('adds time that the timer missed', async () => {
  const { syncCall } = await renderCallDetail();

  await addEntry('09:00', '10:30');

  await screen.findByText('1 h 30 min logged');
  expect((await syncCall()).laborEntries).toMatchObject([{ minutes: 90 }]);
});

test('corrects an entry', async () => {
  const { syncCall } = await renderCallDetail();
  await addEntry('09:00', '19:00');

  await pressButton('Marco Ortiz');
  await enterTime('End', '09:45');
  await pressButton('Save time');

  await screen.findByText('45 min logged');
  expect((await syncCall()).laborEntries).toMatchObject([{ minutes: 45 }]);
});

test('removes an entry after confirmation', async () => {
  const { syncCall } = await renderCallDetail();
  await addEntry('09:00', '10:00');

  await pressButton('Marco Ortiz');
  await pressButton('Remove this time');
  await pressButton('Remove');

  await screen.findByText('Time removed');
  expect((await syncCall()).laborEntries).toEqual([]);
});

test('rejects an end before the start', async () => {
  await renderCallDetail();

  await addEntry('10:00', '09:00');

  expect(await screen.findByRole('alert')).toHaveTextContent('The end must be after the start.');
});

test('records time that a dispatcher adds for the assignee', async () => {
  const { shop, syncCall } = await renderCallDetail({}, 'dispatcher');

  await addEntry('09:00', '10:00');

  await screen.findByText('Time saved');
  expect((await syncCall()).laborEntries).toMatchObject([{ userId: shop.technician.id }]);
});
