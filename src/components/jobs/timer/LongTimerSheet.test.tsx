import { screen } from '@testing-library/react-native';
import { addHours, format, startOfMinute, subHours } from 'date-fns';
import { randomUUID } from 'node:crypto';
import { enterText, pressButton } from '../../../../dev/testing/renderApp';
import { renderCallDetail } from '../../../../dev/testing/renderCallDetail';
import { answerItem, renderPmDetail } from '../../../../dev/testing/renderPmDetail';
import { createCall } from '../../../../dev/testing/testShop';

const SHEET_TITLE = 'When did you stop working?';

async function startPastTimer({ shop, phone }, jobId, hoursAgo = 15) {
  const startAt = startOfMinute(subHours(new Date(), hoursAgo));
  await shop.technician.applyOperation(
    'startTimer',
    { jobId, laborEntryId: randomUUID() },
    startAt,
  );
  await phone.syncRecords();
  await screen.findByRole('button', { name: 'Stop timer' });
  return startAt;
}

async function renderLongTimer(hoursAgo?: number) {
  const renderedCall = await renderCallDetail();
  return {
    ...renderedCall,
    startAt: await startPastTimer(renderedCall, renderedCall.call.id, hoursAgo),
  };
}

async function logTwoHours(startAt) {
  await pressButton(/^End: /);
  await enterText('End', format(addHours(startAt, 2), 'yyyy-MM-dd HH:mm'));
  await pressButton('Log 2 h');
}

test('stops a forgotten timer at the end that the user gives', async () => {
  const { startAt, syncCall } = await renderLongTimer();

  await pressButton('Stop timer');
  await logTwoHours(startAt);

  await screen.findByText('Timer stopped');
  expect(await syncCall()).toMatchObject({ laborEntries: [{ minutes: 120 }] });
});

test('completes the call with the corrected time', async () => {
  const { startAt, syncCall } = await renderLongTimer();
  await enterText('Findings', 'Replaced the valve.');

  await pressButton('Complete');
  await logTwoHours(startAt);

  await screen.findByText('Call completed');
  expect(await syncCall()).toMatchObject({ status: 'completed', laborEntries: [{ minutes: 120 }] });
});

test('keeps the timer running when the question is dismissed', async () => {
  const { syncCall } = await renderLongTimer();

  await pressButton('Stop timer');
  await pressButton('Close');

  await screen.findByRole('button', { name: 'Stop timer' });
  expect(await syncCall()).toMatchObject({ laborEntries: [{ endAt: null }] });
});

test('refuses to log more than 24 hours', async () => {
  await renderLongTimer(60);

  await pressButton('Stop timer');
  await pressButton(/^Log 60 h/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/at most 24 hours/);
});

test('asks for the end before a hold', async () => {
  await renderLongTimer();

  await pressButton('Put On Hold');

  expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
});

test('asks for the end before another timer starts', async () => {
  const { shop, machine, phone } = await renderLongTimer();
  await createCall(shop, machine);
  await phone.syncRecords();
  await pressButton('Back');
  await pressButton('Call 2');

  await pressButton('Start timer');

  expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
});

test('asks for the end before a return to service', async () => {
  const renderedPmJob = await renderPmDetail();
  await answerItem('Change engine oil', 'Pass');
  await answerItem('Inspect hoses', 'Pass');
  await startPastTimer(renderedPmJob, (await renderedPmJob.syncPmJob()).id);

  await pressButton('Return to service');

  expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
});
