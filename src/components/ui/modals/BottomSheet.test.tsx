import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { enterText, pressButton } from '../../../../dev/testing/renderApp';
import { renderCallDetail } from '../../../../dev/testing/renderCallDetail';

const backListeners = new Set();

beforeAll(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

/** Android calls the newest listener first, and stops at one that returns true. */
function pressAndroidBack() {
  [...backListeners].reverse().some(listener => listener());
}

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
