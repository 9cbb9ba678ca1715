import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createCallFixture } from '../../dev/testing/callFixtures';
import { pressButton, renderApp, restartApp, waitUntilStored } from '../../dev/testing/renderApp';

test('opens the job of a pressed notification', async () => {
  const { shop, call } = await createCallFixture();
  const phone = await renderApp(shop.technician);

  phone.device.localNotifications.pressNotification({ jobId: call.id, jobType: 'call' });

  expect(await screen.findByText(call.complaint)).toBeOnTheScreen();
});

test('opens the job of the notification that started the app', async () => {
  const { shop, call } = await createCallFixture();
  const phone = await renderApp(shop.technician);

  await restartApp(phone, () =>
    phone.device.localNotifications.pressNotification({ jobId: call.id, jobType: 'call' }),
  );

  expect(await screen.findByText(call.complaint)).toBeOnTheScreen();
});

test('explains a notification whose job is not on the phone', async () => {
  const { shop } = await createCallFixture();
  const phone = await renderApp(shop.technician);

  phone.device.localNotifications.pressNotification({ jobId: randomUUID(), jobType: 'call' });

  expect(await screen.findByText('This job isn’t on your phone')).toBeOnTheScreen();
});

test('loads the stored work on retry after storage fails at startup', async () => {
  const { shop, call } = await createCallFixture();
  const phone = await renderApp(shop.technician);
  const { storage } = phone.device;
  await waitUntilStored(phone, call.complaint);
  await phone.disconnectNetwork();
  storage.beforeRead = () => Promise.reject(new Error('read failed'));
  await restartApp(phone);
  await screen.findByText('Can’t open your saved work');

  storage.beforeRead = () => {};
  await pressButton('Try again');

  expect(await screen.findByText('Call 1')).toBeOnTheScreen();
});
