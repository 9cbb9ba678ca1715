import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from '../../../dev/testing/renderApp';
import { renderCallDetail } from '../../../dev/testing/renderCallDetail';
import { createUser } from '../../../dev/testing/testShop';

async function cancelCall(reason) {
  await pressButton('Cancel call');
  await enterText('Reason (optional)', reason);
  await pressButton('Cancel call');
  await screen.findByText('Call cancelled');
}

test('reassigns a call', async () => {
  const { shop, phone, syncCall } = await renderCallDetail({}, 'dispatcher');
  const otherTechnician = await createUser(shop.admin, 'Priya Nair', 'technician');
  await phone.syncRecords();

  await pressButton('Reassign Call 1');
  await pressControl('radio', 'Priya Nair');

  await screen.findByText('Assigned to Priya Nair');
  expect(await syncCall()).toMatchObject({ assigneeId: otherTechnician.id });
});

test('saves an edit without undoing a concurrent edit of another field', async () => {
  const { shop, call, syncCall } = await renderCallDetail({}, 'dispatcher');
  await pressButton('Edit');
  await enterText('Complaint', 'Boom will not lift.');
  await shop.admin.applyOperation('updateCall', { jobId: call.id, priority: 'urgent' });

  await pressButton('Save changes');

  await screen.findByText('Call updated');
  expect(await syncCall()).toMatchObject({ complaint: 'Boom will not lift.', priority: 'urgent' });
});

test('cancels a call with a reason', async () => {
  const { syncCall } = await renderCallDetail({}, 'dispatcher');

  await cancelCall('Duplicate');

  expect(await syncCall()).toMatchObject({ status: 'cancelled', cancelReason: 'Duplicate' });
});

test('reopens a cancelled call', async () => {
  const { syncCall } = await renderCallDetail({}, 'dispatcher');
  await cancelCall('');

  await pressButton('Reopen call');

  await screen.findByText('Call reopened');
  expect(await syncCall()).toMatchObject({ status: 'assigned' });
});
