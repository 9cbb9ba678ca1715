import { screen } from '@testing-library/react-native';
import { pressAndroidBack } from '../../../../dev/testing/androidBack';
import { enterText, pressButton } from '../../../../dev/testing/renderApp';
import { renderCallDetail } from '../../../../dev/testing/renderCallDetail';

async function openSheet() {
  await renderCallDetail();
  await pressButton('Meter reading');
  await screen.findByLabelText('Hours');
}

test('closes the sheet and not the screen on Android Back', async () => {
  await openSheet();

  pressAndroidBack();

  expect(await screen.findByLabelText('Findings')).toBeOnTheScreen();
});

test('keeps typed text when the user declines to discard it', async () => {
  await openSheet();
  await enterText('Hours', '1250');
  await screen.findByDisplayValue('1250');

  pressAndroidBack();
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Hours')).toHaveDisplayValue('1250');
});
