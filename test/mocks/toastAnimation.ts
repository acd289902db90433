import { Animated } from 'react-native';

// On Android a toast's spring runs in JavaScript, and renders each frame outside `act`.
jest.spyOn(Animated, 'spring').mockImplementation((value, { toValue }) => ({
  start(onEnd) {
    (value as Animated.Value).setValue(toValue as number);
    onEnd?.({ finished: true });
  },
  stop() {},
  reset() {},
}));
