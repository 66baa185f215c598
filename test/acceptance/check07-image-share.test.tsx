import { screen, waitFor, within } from '@testing-library/react-native';

import { buildItem } from '../builders';
import { openEditor } from '../canvas';
import { press } from '../interactions';

it('opens the share sheet with a PNG that contains the legend and the north arrow', async () => {
  const services = await openEditor({
    wind: { source: 'manual', fromDeg: 45, speedMs: 5 },
    items: [buildItem({ label: 'Lin family' })],
  });

  await press('Share');
  await press('Share image');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  const [capture] = services.imageCapture.captures;
  expect(services.sharing.sharedFiles).toEqual([{ uri: capture.uri, fileType: 'image' }]);
  expect(capture.widthPx).toBeGreaterThanOrEqual(1080);
  const image = within(screen.getByTestId(capture.view.props.testID));
  expect(within(image.getByLabelText('Legend')).getByText('Lin family')).toBeOnTheScreen();
  expect(image.getByRole('img', { name: 'North arrow' })).toBeOnTheScreen();
  expect(image.getByRole('img', { name: /^Wind arrow pointing SW/ })).toBeOnTheScreen();
});
