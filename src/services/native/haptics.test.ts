import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('maps %s to %s', (feedback, nativeType) => {
  haptics.trigger(feedback);
  expect(trigger).toHaveBeenLastCalledWith(nativeType);
});
