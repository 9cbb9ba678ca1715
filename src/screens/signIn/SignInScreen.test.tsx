import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { createTestShop } from '../../../dev/testing/testShop';

const INACTIVE_MESSAGE = 'Account not active, contact your administrator';

async function renderSignIn() {
  const shop = await createTestShop();
  const phone = await renderApp(shop.admin);
  await phone.runtime.signOut();
  return shop;
}

async function submitCredentials({ email, password }) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

function disableTechnician(shop) {
  return shop.admin.client.patch(`/users/${shop.technician.id}`, { active: false });
}

test.each([
  ['technician', 'My Work'],
  ['dispatcher', 'Dispatch Board'],
  ['admin', 'Dispatch Board'],
])('takes the %s to %s', async (role, expectedTitle) => {
  const shop = await renderSignIn();

  await submitCredentials(shop[role]);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('tells a disabled user to contact the administrator', async () => {
  const shop = await renderSignIn();
  await disableTechnician(shop);

  await submitCredentials(shop.technician);

  expect(await screen.findByText(INACTIVE_MESSAGE)).toBeOnTheScreen();
});

test('returns a user who is disabled during a session to sign-in, with the reason', async () => {
  const shop = await createTestShop();
  const phone = await renderApp(shop.technician);

  await disableTechnician(shop);
  await phone.syncRecords();

  expect(await screen.findByText(INACTIVE_MESSAGE)).toBeOnTheScreen();
});

test('keeps the email after a wrong password', async () => {
  const { technician } = await renderSignIn();

  await submitCredentials({ email: technician.email, password: 'incorrect' });

  await screen.findByText('Email or password is incorrect.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(technician.email);
});
