import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DatePicker } from '../DatePicker';
import { describeOnPlatform } from './platforms';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  value: '2027-06-21',
  language: 'zh-TW',
  colorScheme: 'dark',
  onPick: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

async function renderNativeProps() {
  await render(<DatePicker {...props} />);
  return (DateTimePicker.mock.lastCall ?? DateTimePickerAndroid.open.mock.lastCall)[0];
}

it('shows the date at local midnight', async () => {
  expect((await renderNativeProps()).value).toEqual(new Date(2027, 5, 21));
});

it('reports the picked day in local time', async () => {
  (await renderNativeProps()).onValueChange({}, new Date(2027, 11, 4, 0, 30));

  expect(props.onPick).toHaveBeenCalledWith('2027-12-04');
});

describeOnPlatform('ios', () => {
  it('follows the app’s language and colour scheme', async () => {
    expect(await renderNativeProps()).toMatchObject({ locale: 'zh-TW', themeVariant: 'dark' });
  });
});

describeOnPlatform('android', () => {
  it('does not reopen the dialog when a callback changes', async () => {
    await renderNativeProps();

    await screen.rerender(<DatePicker {...props} onPick={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports that the dialog closed after a pick', async () => {
    (await renderNativeProps()).onValueChange({}, new Date(2027, 11, 4));

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('reports a dismissed dialog', async () => {
    (await renderNativeProps()).onDismiss();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });
});
