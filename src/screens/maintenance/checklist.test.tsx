import { screen } from '@testing-library/react-native';
import { enterText, pressButton, restartApp } from '../../../dev/testing/renderApp';
import { answerItem, openPmJob, renderPmDetail } from '../../../dev/testing/renderPmDetail';
import { waitUntil } from '../../../dev/testing/TestPhone';

async function typeNote(text) {
  await pressButton('Write note: Inspect hoses');
  await enterText('Note', text);
}

test('saves an answer with one tap', async () => {
  const { syncPmJob } = await renderPmDetail();

  await answerItem('Change engine oil', 'N/A');

  expect(await syncPmJob()).toMatchObject({
    status: 'in_progress',
    checklist: [{ result: 'na' }, { result: null }],
  });
});

test('disables Return to service while an item is unanswered', async () => {
  await renderPmDetail();

  await answerItem('Change engine oil', 'Pass');

  expect(screen.getByText('1 item still needs an answer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Return to service' })).toBeDisabled();
});

test('keeps a note that is being typed when its item is answered', async () => {
  const { syncPmJob } = await renderPmDetail();
  await typeNote('Chafed at the clamp.');

  await answerItem('Inspect hoses', 'Fail');

  expect((await syncPmJob()).checklist[1]).toMatchObject({
    result: 'fail',
    note: 'Chafed at the clamp.',
  });
});

test('keeps a note that is being typed across a restart', async () => {
  const { phone } = await renderPmDetail();
  await typeNote('Chafed at the clamp.');
  await waitUntil(() => phone.hasStoredText('Chafed at the clamp.'));

  await restartApp(phone);
  await openPmJob();

  expect(await screen.findByText('Chafed at the clamp.')).toBeOnTheScreen();
});

test('sends an item that was added and answered offline', async () => {
  const { phone, syncPmJob } = await renderPmDetail();
  await phone.disconnectNetwork();

  await pressButton('Add item');
  await enterText('What else did you check?', 'Beacon');
  await pressButton('Save item');
  await answerItem('Beacon', 'Pass');
  await phone.connectNetwork();

  expect((await syncPmJob()).checklist[2]).toMatchObject({
    text: 'Beacon',
    adHoc: true,
    result: 'pass',
  });
});
