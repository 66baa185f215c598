import { act, fireEvent, screen } from '@testing-library/react-native';

import { press } from './interactions';

/** Lays the virtualized forecast list out as tall as its content, and returns the hour rows. */
export async function findHourRows() {
  const list = await screen.findByTestId('forecast-list');
  const { data, getItemLayout, onContentSizeChange } = list.props;
  const lastCell = getItemLayout(data, data.length - 1);
  const layout = { width: 390, height: lastCell.offset + lastCell.length };
  await act(() => onContentSizeChange(layout.width, layout.height));
  await fireEvent(list, 'layout', { nativeEvent: { layout } });
  return screen.findAllByLabelText(/, rain /);
}

/** Presses the hour row whose label starts with `time`. */
export async function pressHour(time) {
  await findHourRows();
  await press(new RegExp(`^${time},`), 'radio');
}
