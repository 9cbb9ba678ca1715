import { screen } from '@testing-library/react-native';
import { failStorageAccess } from '../../../dev/testing/phoneFixtures';
import { pressButton } from '../../../dev/testing/renderApp';
import { renderCallDetail } from '../../../dev/testing/renderCallDetail';

test('takes a job’s first photo with one tap', async () => {
  await renderCallDetail();

  await pressButton('Photos, Add');

  expect(await screen.findByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
});

test('says that a photo is not saved when storage is full', async () => {
  const { phone } = await renderCallDetail();
  phone.device.photoFiles.storeFile = failStorageAccess;

  await pressButton('Photos, Add');

  expect(await screen.findByText(/^Not saved. Free up storage/)).toBeOnTheScreen();
});

test('names the camera when the capture fails', async () => {
  const { phone } = await renderCallDetail();
  phone.device.camera.capturePhoto = () => Promise.reject(new Error('camera_unavailable'));

  await pressButton('Photos, Add');

  expect(await screen.findByText(/^The camera didn’t return a photo/)).toBeOnTheScreen();
});
