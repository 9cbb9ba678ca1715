import { screen } from '@testing-library/react-native';
import { pressAndroidBack } from '../../../../dev/testing/androidBack';
import { enterText, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createTestShop } from '../../../../dev/testing/testShop';

async function openForm() {
  await renderApp((await createTestShop()).technician);
  await pressButton('New Call');
  await screen.findByLabelText('Complaint');
}

test('closes an untouched form on Android Back', async () => {
  await openForm();

  pressAndroidBack();

  expect(await screen.findByText('No work assigned')).toBeOnTheScreen();
});

test('asks before Android Back discards typed text', async () => {
  await openForm();
  await enterText('Complaint', 'Will not start');
  await screen.findByDisplayValue('Will not start');

  pressAndroidBack();

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('says that an invalid form is not saved', async () => {
  await openForm();

  await pressButton('Save call');

  expect(await screen.findByText('Not saved. Check the marked fields.')).toBeOnTheScreen();
});
