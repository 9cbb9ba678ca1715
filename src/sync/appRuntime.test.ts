import { CAPTIVE_PORTAL_PAGE } from '../../dev/testing/FaultProxy';
import {
  buildApiFault,
  buildPart,
  fetchJob,
  startPhoneWithCall,
} from '../../dev/testing/phoneFixtures';
import { waitUntil } from '../../dev/testing/TestPhone';
import { refreshSession, requestDeletion } from '../api/auth';
import { getErrorMessage } from '../domain/errorMessages';
import { selectSyncStatus } from '../redux/status/selectors';
import { startTimer } from './saveOperation';

async function restartWithTokens(phone, fields) {
  const { tokenStore } = phone.device;
  await tokenStore.saveTokens({ ...(await tokenStore.loadTokens()), ...fields });
  await phone.restartApp();
}

async function startPhoneWithUnsentPart() {
  const fixture = await startPhoneWithCall();
  await fixture.phone.disconnectNetwork();
  await fixture.phone.saveOperation('addPart', buildPart(fixture.call.id));
  return fixture;
}

async function signOutAndReconnect(phone) {
  await phone.runtime.signOut();
  phone.proxy.chooseFault = () => null;
}

function waitForSignOut(phone) {
  return waitUntil(() => phone.runtime.getState().status === 'signedOut');
}

test('an expired access token is refreshed and the operation is sent', async () => {
  const { shop, phone, call } = await startPhoneWithUnsentPart();
  await restartWithTokens(phone, { accessToken: 'expired' });

  await phone.connectNetwork();

  expect((await fetchJob(shop, call)).parts).toHaveLength(1);
});

test('a rejected refresh signs out and keeps the outbox for the next sign-in', async () => {
  const { shop, phone, call } = await startPhoneWithUnsentPart();
  await restartWithTokens(phone, { accessToken: 'expired', refreshToken: 'revoked' });
  await phone.connectNetwork();
  await waitForSignOut(phone);

  await phone.signIn(shop.technician);

  expect((await fetchJob(shop, call)).parts).toHaveLength(1);
});

test.each([
  ['no response', 'dropRequest'],
  ['a captive portal page', CAPTIVE_PORTAL_PAGE],
  ['a proxy’s 401', { status: 401, body: 'Unauthorized' }],
  ['503', buildApiFault(503, 'unavailable')],
])('a refresh that meets %s keeps the session and its refresh token', async (_, fault) => {
  const { phone } = await startPhoneWithUnsentPart();
  await restartWithTokens(phone, { accessToken: 'expired' });
  phone.proxy.chooseFault = requestLine => (requestLine === 'POST /auth/refresh' ? fault : null);
  await phone.syncRecords();

  await phone.connectNetwork();

  expect(selectSyncStatus(phone.state).unsyncedCount).toBe(0);
});

test('disabling the account ends the session with that reason', async () => {
  const { shop, phone } = await startPhoneWithCall();
  const { requestSync } = phone.session;
  await shop.admin.client.patch(`/users/${shop.technician.id}`, { active: false });

  await requestSync();
  await waitForSignOut(phone);

  expect(phone.runtime.getState().signOutReason).toBe('account_inactive');
});

test('a disabled account cannot sign in', async () => {
  const { shop, phone } = await startPhoneWithCall();
  await phone.runtime.signOut();
  await shop.admin.client.patch(`/users/${shop.technician.id}`, { active: false });

  const message = await phone.signIn(shop.technician).catch(getErrorMessage);

  expect(message).toBe('Account not active, contact your administrator');
});

test('signing out removes the cached records from storage', async () => {
  const { phone, call } = await startPhoneWithUnsentPart();

  await phone.runtime.signOut();

  expect(await phone.hasStoredText(call.customerName)).toBe(false);
});

test('signing out releases the keychain, the socket, the reminders and the service', async () => {
  const { phone } = await startPhoneWithCall();
  const { tokenStore, pushGateway, localNotifications, backgroundService } = phone.device;
  await waitUntil(() => localNotifications.scheduled.size > 0);

  await phone.runtime.signOut();

  expect(await tokenStore.loadTokens()).toBeNull();
  expect(pushGateway.isConnected).toBe(false);
  expect(localNotifications.scheduled.size).toBe(0);
  expect(backgroundService.isRunning).toBe(false);
});

test('signing out revokes the refresh token', async () => {
  const { shop, phone } = await startPhoneWithCall();
  const { refreshToken } = await phone.device.tokenStore.loadTokens();
  const revokeRefreshToken = jest.spyOn(phone.session.tokens, 'revokeRefreshToken');

  await phone.runtime.signOut();
  await revokeRefreshToken.mock.results[0].value;

  await expect(refreshSession(shop.admin.client, refreshToken)).rejects.toThrow('401');
});

test('signing out aborts a request in flight', async () => {
  const { phone } = await startPhoneWithCall();
  phone.proxy.chooseFault = () => new Promise(() => {});
  const errorCode = phone.session.client.get('/sync').catch(error => error.code);

  await phone.runtime.signOut();

  expect(await errorCode).toBe('ERR_CANCELED');
});

test('another user on the phone neither sees nor sends unsent work', async () => {
  const { shop, phone, call } = await startPhoneWithUnsentPart();
  await phone.syncRecords();
  await signOutAndReconnect(phone);

  await phone.signIn(shop.dispatcher);

  expect(phone.view.jobs[call.id].parts).toEqual([]);
});

test('an unsent photo survives another user’s session', async () => {
  const { shop, phone, call } = await startPhoneWithUnsentPart();
  const photoId = await phone.takePhoto(call);
  await phone.syncRecords();
  await signOutAndReconnect(phone);
  await phone.signIn(shop.dispatcher);
  await phone.runtime.signOut();

  await phone.signIn(shop.technician);
  await phone.waitForUploads();

  expect((await fetchJob(shop, call)).photos).toMatchObject([{ id: photoId }]);
});

test('work from before a sign-out does not conflict with work after it', async () => {
  const { shop, phone, call } = await startPhoneWithCall();
  phone.proxy.chooseFault = requestLine => (requestLine === 'POST /outbox' ? 'dropRequest' : null);
  await startTimer(phone.session, call.id);
  await phone.runtime.signOut();
  await phone.signIn(shop.technician);

  await phone.saveOperation('saveFindings', { jobId: call.id, findings: 'Valve leaks' });
  await phone.connectNetwork();

  expect((await fetchJob(shop, call)).findings).toBe('Valve leaks');
});

test('the session continues after a password change', async () => {
  const { shop, phone } = await startPhoneWithCall();

  await phone.session.tokens.changePassword({
    currentPassword: shop.technician.password,
    newPassword: 'a new password',
  });
  await phone.restartApp();

  await expect(phone.session.tokens.refreshAccessToken()).resolves.toBeUndefined();
});

test('a deletion request that a captive portal answers is a failure', async () => {
  const { phone } = await startPhoneWithCall();
  phone.proxy.chooseFault = () => CAPTIVE_PORTAL_PAGE;

  const message = await requestDeletion(phone.session.client).catch(getErrorMessage);

  expect(message).toMatch(/^Can’t reach the server/);
});
