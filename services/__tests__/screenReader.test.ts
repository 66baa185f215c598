import { AccessibilityInfo } from 'react-native';

import { createScreenReader } from '../screenReader';

beforeEach(() => jest.clearAllMocks());

it('is enabled when a screen reader runs at launch', async () => {
  const query = Promise.resolve(true);
  AccessibilityInfo.isScreenReaderEnabled.mockReturnValueOnce(query);

  const screenReader = createScreenReader();
  await query;

  expect(screenReader.isEnabled()).toBe(true);
});

it('is enabled when a screen reader starts later', () => {
  const screenReader = createScreenReader();
  const listeners = Object.fromEntries(AccessibilityInfo.addEventListener.mock.calls);

  listeners.screenReaderChanged(true);

  expect(screenReader.isEnabled()).toBe(true);
});

it('queues an announcement behind the current speech', () => {
  createScreenReader().announce('Saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  });
});

it('focuses a mounted view', () => {
  const view = { isConnected: true };

  createScreenReader().focus(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});

it('does not focus an unmounted view', () => {
  createScreenReader().focus({ isConnected: false });

  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
});
