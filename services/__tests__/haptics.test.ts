import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Error: 'error', Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

it('plays a tick as selection feedback', () => {
  haptics.playTick();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it.each([
  ['playRejection', 'error'],
  ['playSuccess', 'success'],
])('plays %s as the %s notification', (method, feedbackType) => {
  haptics[method]();

  expect(notificationAsync).toHaveBeenLastCalledWith(feedbackType);
});
