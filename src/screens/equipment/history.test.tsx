import { screen, waitFor } from '@testing-library/react-native';
import { buildPart } from '../../../dev/testing/phoneFixtures';
import { createPmJob } from '../../../dev/testing/pmFixtures';
import { pressButton } from '../../../dev/testing/renderApp';
import { renderCallDetail } from '../../../dev/testing/renderCallDetail';
import { renderMachineDetail } from '../../../dev/testing/renderMachineDetail';
import { createCall } from '../../../dev/testing/testShop';
import { selectMachineJobs } from '../../redux/history/selectors';

/** The call is outside the technician's sync scope, so only the history request returns it. */
function createUnassignedCall(shop, machine) {
  return createCall(shop, machine, { assigneeId: null });
}

test('opens the findings and parts of someone else’s call', async () => {
  await renderMachineDetail('technician', async (shop, machine) => {
    const { id } = await createUnassignedCall(shop, machine);
    await shop.dispatcher.applyOperation('addPart', buildPart(id));
    await shop.dispatcher.applyOperation('completeCall', { jobId: id, findings: 'Valve leaked.' });
  });

  await pressButton('Call 1');

  expect(await screen.findByText('Holding valve')).toBeOnTheScreen();
  expect(screen.getByText('Valve leaked.')).toBeOnTheScreen();
});

test('opens the checklist of a PM job', async () => {
  await renderMachineDetail('technician', createPmJob);

  await pressButton('250-hour service');

  expect(await screen.findByText('Inspect hoses')).toBeOnTheScreen();
});

test('fetches the next page of the history', async () => {
  const { phone, machine } = await renderMachineDetail('technician', (...fixture) =>
    Promise.all(Array.from({ length: 21 }, () => createUnassignedCall(...fixture))),
  );

  await pressButton('Show older');

  await waitFor(() => expect(selectMachineJobs(phone.state, machine.id)).toHaveLength(21));
});

test('shows opened history offline and says that older history needs a connection', async () => {
  const { phone } = await renderMachineDetail('technician', createUnassignedCall);
  await screen.findByText('Call 1');
  await pressButton('Back');

  await phone.disconnectNetwork();
  await pressButton('U-104');

  expect(await screen.findByText('Older history needs a connection')).toBeOnTheScreen();
  expect(screen.getByText('Call 1')).toBeOnTheScreen();
});

test('opens from a call’s machine card', async () => {
  await renderCallDetail();

  await pressButton('Machine History');

  expect(await screen.findByText('Service history')).toBeOnTheScreen();
});
