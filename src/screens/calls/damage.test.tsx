import { screen } from '@testing-library/react-native';
import { createCallFixture } from '../../../dev/testing/callFixtures';
import { enterText, pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { renderCallDetail } from '../../../dev/testing/renderCallDetail';

async function flagDamage(note) {
  await pressButton('Customer damage');
  await enterText('What was damaged?', note);
  await pressButton('Flag damage');
}

test('lists a flagged call in the dispatcher’s Damage inbox', async () => {
  const { shop, phone } = await renderCallDetail();
  await flagDamage('Bent boom');
  await screen.findByText('Damage flagged for the office');
  await phone.syncRecords();
  screen.unmount();

  await renderApp(shop.dispatcher);
  await pressControl('tab', 'Damage 1');

  expect(await screen.findByText('Bent boom')).toBeOnTheScreen();
});

test('requires a damage note of five characters', async () => {
  await renderCallDetail();

  await flagDamage('Bent ');

  expect(await screen.findByRole('alert')).toHaveTextContent(/at least 5 characters/);
});

test('stores the damage note before the camera opens', async () => {
  const { phone } = await renderCallDetail();
  const isStoredAtCapture = new Promise(resolve => {
    phone.device.camera.capturePhoto = async () => {
      resolve(await phone.hasStoredText('Bent boom'));
      return null;
    };
  });
  await pressButton('Customer damage');
  await enterText('What was damaged?', 'Bent boom');

  await pressButton('Take photo');

  await screen.findByText('Flagged', { includeHiddenElements: true });
  expect(await isStoredAtCapture).toBe(true);
});

test('marks damage as reviewed from the inbox', async () => {
  const { shop, call, fetchCall } = await createCallFixture();
  await shop.technician.applyOperation('flagDamage', { jobId: call.id, note: 'Bent boom' });
  const phone = await renderApp(shop.dispatcher);
  await pressControl('tab', 'Damage 1');

  await pressButton('Reviewed');

  await screen.findByText('No damage to review');
  await phone.syncRecords();
  expect(await fetchCall()).toMatchObject({ damageReviewed: true });
});
