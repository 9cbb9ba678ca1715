import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  restartApp,
  waitUntilStored,
} from '../../../dev/testing/renderApp';
import { renderCallDetail } from '../../../dev/testing/renderCallDetail';
import { createUser } from '../../../dev/testing/testShop';

const FINDINGS = 'Replaced the holding valve.';

async function completeWithFindings() {
  await enterText('Findings', FINDINGS);
  await pressButton('Complete');
}

test('blocks completion with a request for findings', async () => {
  const { syncCall } = await renderCallDetail();

  await pressButton('Complete');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter your findings/);
  expect(await syncCall()).toMatchObject({ status: 'assigned' });
});

test('completes a call with the findings being typed', async () => {
  const { syncCall } = await renderCallDetail();

  await completeWithFindings();

  await screen.findByText('Call completed');
  expect(await syncCall()).toMatchObject({ status: 'completed', findings: FINDINGS });
});

test('blocks completion while the timer runs', async () => {
  const { syncCall } = await renderCallDetail();
  await pressButton('Start timer');
  await screen.findByRole('button', { name: 'Stop timer' });

  await completeWithFindings();

  await screen.findByText('Stop the timer before completing this call.');
  expect(await syncCall()).toMatchObject({ status: 'in_progress' });
});

test.each([
  ['Back in service', 'in_service'],
  ['Still down', 'down'],
])('answering "%s" leaves a down machine %s', async (answer, expectedStatus) => {
  const { phone, machine } = await renderCallDetail({ isMachineDown: true });

  await completeWithFindings();
  await pressButton(answer);

  await screen.findByText('Call completed');
  await phone.syncRecords();
  expect(phone.view.machines[machine.id].status).toBe(expectedStatus);
});

test('offers a technician no edit on a completed call', async () => {
  const { shop, call, phone } = await renderCallDetail();

  await shop.dispatcher.applyOperation('completeCall', { jobId: call.id, findings: FINDINGS });
  await phone.syncRecords();

  await screen.findByText(FINDINGS);
  const editControls = screen.queryAllByLabelText(
    /Findings|timer|Hold|Complete|Meter|damage|sign-off/,
  );
  expect(editControls).toHaveLength(0);
});

test('keeps typed findings across a restart', async () => {
  const { phone } = await renderCallDetail();
  await enterText('Findings', FINDINGS);
  await waitUntilStored(phone, FINDINGS);

  await restartApp(phone);
  await pressButton('Call 1');

  expect(await screen.findByLabelText('Findings')).toHaveDisplayValue(FINDINGS);
});

test('shows "Changed by office" with the kept findings after a reassignment', async () => {
  const { shop, call, phone } = await renderCallDetail();
  const otherTechnician = await createUser(shop.admin, 'Priya Nair', 'technician');
  await phone.disconnectNetwork();
  await phone.saveOperation('saveFindings', { jobId: call.id, findings: FINDINGS });
  await shop.dispatcher.applyOperation('assignJob', {
    jobId: call.id,
    assigneeId: otherTechnician.id,
  });

  await phone.connectNetwork();

  expect(await screen.findByText('Changed by office')).toBeOnTheScreen();
  expect(await screen.findByText('Kept as a note')).toBeOnTheScreen();
  expect(await screen.findByText(FINDINGS)).toBeOnTheScreen();
});

test('queues findings that still have the focus when the user goes back', async () => {
  const { phone } = await renderCallDetail();
  await phone.disconnectNetwork();
  await enterText('Findings', 'Valve leaks');

  await pressButton('Back');

  expect(await screen.findByText('1 unsynced')).toBeOnTheScreen();
});
