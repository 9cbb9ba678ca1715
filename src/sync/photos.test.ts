import { CAPTIVE_PORTAL_PAGE } from '../../dev/testing/FaultProxy';
import { JPEG_URI_PREFIX } from '../../dev/standIns/FakePhotoFiles';
import {
  buildPart,
  fetchJob,
  startPhone,
  startPhoneWithCall,
} from '../../dev/testing/phoneFixtures';
import { waitUntil } from '../../dev/testing/TestPhone';
import { selectJobPhotos } from '../redux/photos/selectors';
import { selectSyncStatus } from '../redux/status/selectors';
import { selectUnsyncedItems } from '../redux/status/unsyncedItems';
import { discardItem } from './failedWork';
import { deleteUnusedPhotoFiles, loadPhotoUri } from './photoCache';
import { takePhoto } from './takePhoto';

function listUploadStates(phone, call) {
  return selectJobPhotos(phone.state, phone.view.jobs[call.id]).map(photo => photo.uploadState);
}

function injectUploadFault(phone, fault) {
  phone.proxy.chooseFault = requestLine => (requestLine === 'POST /photos' ? fault : null);
}

function waitForAttempt(phone, photoId) {
  return waitUntil(() => {
    const { attempts, uploadState } = phone.state.photos.uploads[photoId];
    return attempts > 0 && uploadState !== 'uploading';
  });
}

async function startPhoneWithRemotePhoto() {
  const { shop, phone, call } = await startPhoneWithCall();
  const photoId = await phone.takePhoto(call);
  await phone.waitForUploads();
  return { photoId, phone: await startPhone(shop.dispatcher) };
}

test('a photo taken in airplane mode is pending', async () => {
  const { phone, call } = await startPhoneWithCall();
  await phone.disconnectNetwork();

  await waitForAttempt(phone, await phone.takePhoto(call));

  expect(listUploadStates(phone, call)).toEqual(['pending']);
});

test('a part and a photo from airplane mode sync after reconnecting', async () => {
  const { phone, call } = await startPhoneWithCall();
  await phone.disconnectNetwork();
  await phone.saveOperation('addPart', buildPart(call.id));
  await phone.takePhoto(call);
  expect(selectSyncStatus(phone.state).unsyncedCount).toBe(2);

  await phone.connectNetwork();
  await phone.waitForUploads();

  expect(selectSyncStatus(phone.state).unsyncedCount).toBe(0);
  expect(listUploadStates(phone, call)).toEqual(['done']);
});

test('an upload that fails on a connected phone is marked failed', async () => {
  const { phone, call } = await startPhoneWithCall();
  injectUploadFault(phone, CAPTIVE_PORTAL_PAGE);

  await waitForAttempt(phone, await phone.takePhoto(call));

  expect(listUploadStates(phone, call)).toEqual(['failed']);
});

test('an upload whose response is lost is retried unprompted and stored once', async () => {
  const { shop, phone, call } = await startPhoneWithCall();
  injectUploadFault(phone, 'dropResponse');
  await waitForAttempt(phone, await phone.takePhoto(call));

  injectUploadFault(phone, null);
  await phone.waitForUploads();

  expect((await fetchJob(shop, call)).photos).toHaveLength(1);
});

test('a stalled upload does not delay operations', async () => {
  const { shop, phone, call } = await startPhoneWithCall();
  injectUploadFault(phone, new Promise(() => {}));
  await phone.takePhoto(call);

  await phone.saveOperation('addPart', buildPart(call.id));
  await phone.syncRecords();

  expect(listUploadStates(phone, call)).toEqual(['uploading']);
  expect((await fetchJob(shop, call)).parts).toHaveLength(1);
});

test('a photo removed during its upload does not stay on the server', async () => {
  const { shop, phone, call } = await startPhoneWithCall();
  let forwardUpload;
  injectUploadFault(phone, new Promise(resolve => (forwardUpload = () => resolve(null))));
  const photoId = await phone.takePhoto(call);
  await waitUntil(() => phone.proxy.requestLines.includes('POST /photos'));

  await phone.saveOperation('removePhoto', { jobId: call.id, photoId });
  await phone.syncRecords();
  forwardUpload();
  await phone.waitForUploads();

  expect((await fetchJob(shop, call)).photos).toEqual([]);
});

test('a photo removed offline is never uploaded', async () => {
  const { phone, call } = await startPhoneWithCall();
  await phone.disconnectNetwork();
  const photoId = await phone.takePhoto(call);
  await waitForAttempt(phone, photoId);
  await phone.saveOperation('removePhoto', { jobId: call.id, photoId });
  await waitForAttempt(phone, photoId);
  phone.proxy.requestLines.length = 0;

  await phone.connectNetwork();
  await phone.waitForUploads();

  expect(phone.proxy.requestLines).not.toContain('POST /photos');
});

describe('a photo that the server rejects', () => {
  async function takeInvalidPhoto() {
    const { phone, call } = await startPhoneWithCall();
    phone.device.camera.photoUri = `${JPEG_URI_PREFIX}AAAA`;
    const photoId = await phone.takePhoto(call);
    await waitForAttempt(phone, photoId);
    return { phone, photoId };
  }

  test('is listed with the reason', async () => {
    const { phone } = await takeInvalidPhoto();

    expect(selectUnsyncedItems(phone.state)).toMatchObject([
      { state: 'failed', errorMessage: 'This photo could not be read.' },
    ]);
  });

  test('loses its file after Discard', async () => {
    const { phone, photoId } = await takeInvalidPhoto();

    await discardItem(phone.session, photoId);
    await deleteUnusedPhotoFiles(phone.session);

    expect(await phone.device.photoFiles.listFileNames()).toEqual([]);
  });
});

test.each([
  ['denied', { permission: 'denied' }],
  ['cancelled', { photoUri: null }],
])('a capture can end as %s', async (expected, cameraFields) => {
  const { phone, call } = await startPhoneWithCall();
  Object.assign(phone.device.camera, cameraFields);

  expect(await takePhoto(phone.session, { jobId: call.id, jobType: 'call' })).toBe(expected);
});

test('a downloaded photo is available offline', async () => {
  const { phone, photoId } = await startPhoneWithRemotePhoto();
  await loadPhotoUri(phone.session, photoId, 'thumbnail');
  await phone.disconnectNetwork();

  expect(await loadPhotoUri(phone.session, photoId, 'thumbnail')).toContain(
    `${JPEG_URI_PREFIX}/9j/`,
  );
});

test('a captive portal page is not cached as a photo', async () => {
  const { phone, photoId } = await startPhoneWithRemotePhoto();
  phone.proxy.chooseFault = () => CAPTIVE_PORTAL_PAGE;

  await loadPhotoUri(phone.session, photoId, 'full').catch(() => {});

  expect(await phone.device.photoFiles.listFileNames()).toEqual([]);
});
