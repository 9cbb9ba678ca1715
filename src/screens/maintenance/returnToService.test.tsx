import { screen } from '@testing-library/react-native';
import { fetchMachineCalls } from '../../../dev/testing/callFixtures';
import { pressButton, pressControl } from '../../../dev/testing/renderApp';
import { submitReading } from '../../../dev/testing/renderMachineDetail';
import { answerItem, renderPmDetail } from '../../../dev/testing/renderPmDetail';

async function pressReturnToService(hoseAnswer) {
  const rendered = await renderPmDetail();
  await answerItem('Change engine oil', 'Pass');
  await answerItem('Inspect hoses', hoseAnswer);
  await pressButton('Return to service');
  return rendered;
}

test('completes the job with the reading that it asks for', async () => {
  const { syncPmJob } = await pressReturnToService('Pass');

  await submitReading('760');
  await screen.findByText('PM completed');

  expect(await syncPmJob()).toMatchObject({
    status: 'completed',
    isMeterUnreadable: false,
    readings: [{ hours: 760 }],
  });
});

test('completes the job when the meter is unreadable', async () => {
  const { syncPmJob } = await pressReturnToService('Pass');

  await pressButton('The meter is unreadable');
  await screen.findByText('PM completed');

  expect(await syncPmJob()).toMatchObject({ status: 'completed', isMeterUnreadable: true });
});

test('leaves the job open when the reading question is dismissed', async () => {
  const { syncPmJob } = await pressReturnToService('Pass');

  await pressButton('Close');
  await screen.findByRole('button', { name: 'Return to service' });

  expect(await syncPmJob()).toMatchObject({ status: 'in_progress' });
});

test('offers a follow-up call after a failed item', async () => {
  const { shop, machine, syncPmJob } = await pressReturnToService('Fail');
  await submitReading('760');

  await pressButton('Finish and create call');
  await pressButton('Save call');
  await screen.findByText('Call 1 created');

  expect(await fetchMachineCalls(shop, machine)).toMatchObject([
    {
      sourcePmJobId: (await syncPmJob()).id,
      customerName: 'Summit Rentals',
      complaint: 'Failed during 250-hour service: Inspect hoses',
    },
  ]);
});

test('completes the job when the follow-up call is declined', async () => {
  const { syncPmJob } = await pressReturnToService('Fail');
  await submitReading('760');

  await pressButton('Finish without a call');
  await screen.findByText('PM completed');

  expect(await syncPmJob()).toMatchObject({ status: 'completed', followUpCallIds: [] });
});

test('moves the next service when the completing reading is corrected', async () => {
  await pressReturnToService('Pass');
  await submitReading('7,600');
  await pressControl('tab', 'Equipment');
  await pressButton('U-104');
  await pressControl('tab', 'Meter');

  await pressButton('Void 7,600 h');
  await pressButton('Void reading');
  await pressButton('Add reading');
  await submitReading('760');
  await pressControl('tab', 'Schedules');

  expect(await screen.findByText('1,010 h')).toBeOnTheScreen();
});
