import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { enterText, pressButton, restartApp } from '../../../dev/testing/renderApp';
import { renderCallDetail } from '../../../dev/testing/renderCallDetail';
import { createCall } from '../../../dev/testing/testShop';

async function renderRunningCall() {
  const renderedCall = await renderCallDetail();
  await pressButton('Start timer');
  await screen.findByRole('button', { name: 'Stop timer' });
  return renderedCall;
}

async function holdCall(reason) {
  await pressButton('Put On Hold');
  await enterText('Reason', reason);
  await pressButton('Put On Hold');
}

test('puts a call in progress when its timer starts', async () => {
  const { syncCall } = await renderRunningCall();

  expect(await syncCall()).toMatchObject({
    status: 'in_progress',
    laborEntries: [{ endAt: null }],
  });
});

test('keeps counting while the app is closed', async () => {
  const { phone } = await renderRunningCall();
  await phone.disconnectNetwork();

  await restartApp(phone, () => {
    phone.device.clock.offsetMs += 2 * millisecondsInHour;
  });

  expect(await screen.findByText(/^2:00:\d\d$/)).toBeOnTheScreen();
});

test('stops the first timer when the user confirms starting a second', async () => {
  const { shop, machine, phone, syncCall } = await renderRunningCall();
  await createCall(shop, machine);
  await phone.syncRecords();
  await pressButton('Back');
  await pressButton('Call 2');

  await pressButton('Start timer');
  await pressButton('Stop it and start this one');

  await screen.findByRole('button', { name: 'Stop timer' });
  expect(await syncCall()).toMatchObject({ laborEntries: [{ endAt: expect.any(String) }] });
});

test('stops the timer when the call is put on hold', async () => {
  const { syncCall } = await renderRunningCall();

  await holdCall('Waiting for a valve');

  await screen.findByText('Call put on hold');
  expect(await syncCall()).toMatchObject({
    status: 'on_hold',
    holdReason: 'Waiting for a valve',
    laborEntries: [{ endAt: expect.any(String) }],
  });
});

test('requires a reason for a hold', async () => {
  await renderRunningCall();

  await holdCall('  ');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a reason.');
});

test('resumes a held call', async () => {
  const { syncCall } = await renderRunningCall();
  await holdCall('Waiting for a valve');

  await pressButton('Resume');

  await screen.findByText('Call resumed');
  expect(await syncCall()).toMatchObject({ status: 'in_progress' });
});
