import { screen, waitFor } from '@testing-library/react-native';
import { signInApiUser } from '../../../dev/api/apiUser';
import { createCallFixture } from '../../../dev/testing/callFixtures';
import { enterText, pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { getTestServerUrl } from '../../../dev/testing/testShop';

async function renderSettings() {
  const fixture = await createCallFixture();
  const phone = await renderApp(fixture.shop.technician);
  await pressControl('tab', 'Settings');
  return { ...fixture, phone };
}

async function changePassword(currentPassword, newPassword) {
  await pressButton('Change password');
  await enterText('Current password', currentPassword);
  await enterText('New password', newPassword);
  await pressButton('Save password');
}

test('signs out after confirmation', async () => {
  await renderSettings();

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('warns about unsent work before signing out', async () => {
  const { phone, call } = await renderSettings();
  await phone.disconnectNetwork();
  await phone.saveOperation('saveFindings', { jobId: call.id, findings: 'Valve leaks.' });
  await screen.findByText('1 unsynced');

  await pressButton('Sign out');

  expect(await screen.findByText(/You have 1 unsent change\./)).toBeOnTheScreen();
});

test('changes the password', async () => {
  const { technician } = (await renderSettings()).shop;
  const credentials = { email: technician.email, password: 'a new password' };

  await changePassword(technician.password, credentials.password);

  await screen.findByText('Password changed');
  expect(await signInApiUser(getTestServerUrl(), credentials)).toMatchObject({ id: technician.id });
});

test('reports an incorrect current password', async () => {
  await renderSettings();

  await changePassword('incorrect', 'a new password');

  expect(await screen.findByText('Your current password is incorrect.')).toBeOnTheScreen();
});

test('sends a deletion request to the administrator', async () => {
  const { shop } = await renderSettings();

  await pressButton('Request data deletion');
  await pressButton('Send request');

  await screen.findByText('Request sent to your administrator');
  const response = await shop.admin.client.get('/users?hasDeletionRequest=true');
  expect(response.data.items).toMatchObject([{ id: shop.technician.id }]);
});

test('pauses the background connection', async () => {
  const { backgroundService } = (await renderSettings()).phone.device;
  await waitFor(() => expect(backgroundService.isRunning).toBe(true));

  await pressControl('switch', 'Background connection');

  await waitFor(() => expect(backgroundService.isRunning).toBe(false));
});
