import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, waitFor } from '@testing-library/react-native';
import { DialogDatePicker } from './DialogDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 2, 15);

async function pickDateTime(answerTimeDialog) {
  DateTimePickerAndroid.open
    .mockImplementationOnce(dialog => dialog.onValueChange({}, PICKED_DATE))
    .mockImplementationOnce(answerTimeDialog);
  const [onChange, onClose] = [jest.fn(), jest.fn()];
  render(
    <DialogDatePicker
      mode="datetime"
      value={new Date(0)}
      accessibilityLabel="Due"
      onChange={onChange}
      onClose={onClose}
    />,
  );
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  return onChange;
}

test('the picked time is applied to the picked date', async () => {
  const onChange = await pickDateTime(dialog =>
    dialog.onValueChange({}, new Date(new Date(dialog.value).setHours(14))),
  );
  expect(onChange.mock.calls).toEqual([[new Date(2027, 2, 15, 14)]]);
});

test('dismissing the time dialog changes nothing', async () => {
  expect(await pickDateTime(dialog => dialog.onDismiss())).not.toHaveBeenCalled();
});
