import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dateTimePicker } from '../../services/device/dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DAY = new Date('2027-03-14T12:00:00Z');
const PICKED_TIME = new Date('2027-03-14T23:00:00Z');

function pickOnIos() {
  fireEvent(screen.getByLabelText('Starts'), 'valueChange', {}, PICKED_TIME);
}

function pickOnAndroid() {
  const getLastDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  fireEvent.press(screen.getByLabelText('Starts'));
  getLastDialog().onValueChange({}, PICKED_DAY);
  expect(getLastDialog()).toMatchObject({ mode: 'time', value: PICKED_DAY });
  getLastDialog().onValueChange({}, PICKED_TIME);
}

it("reports the picked date and time once, through the platform's picker", () => {
  const onChange = jest.fn();
  render(<dateTimePicker.Control label="Starts" value={new Date(0)} onChange={onChange} />);

  Platform.select({ ios: pickOnIos, android: pickOnAndroid })();

  expect(onChange.mock.calls).toEqual([[PICKED_TIME]]);
});
