import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { enterText, pressButton, waitUntilStored } from '../../../dev/testing/renderApp';
import { renderCallDetail } from '../../../dev/testing/renderCallDetail';
import * as appTextModule from '../../components/ui/AppText';

// Every section of a screen renders AppText, so its calls show which sections rendered.
const appTextSpy = jest.spyOn(appTextModule, 'AppText');

function listRenderedTexts() {
  return appTextSpy.mock.calls.map(([props]) => props.children);
}

test('re-renders only the elapsed time on a timer tick', async () => {
  const { phone } = await renderCallDetail();
  await pressButton('Start timer');
  await screen.findByRole('button', { name: 'Stop timer' });
  await phone.syncRecords();
  phone.device.clock.offsetMs += millisecondsInHour;
  await screen.findByText(/^1:00:\d\d$/);
  appTextSpy.mockClear();

  phone.device.clock.offsetMs += millisecondsInHour;
  await screen.findByText(/^2:00:\d\d$/);

  expect(listRenderedTexts()).toEqual([]);
});

test('re-renders only the findings field on a keystroke', async () => {
  const { phone } = await renderCallDetail();
  await enterText('Findings', 'Valve leak');
  await waitUntilStored(phone, 'Valve leak');
  appTextSpy.mockClear();

  await enterText('Findings', 'Valve leaks');
  await screen.findByDisplayValue('Valve leaks');

  expect(listRenderedTexts()).toEqual(['Findings', 'Saved as you type.']);
});
