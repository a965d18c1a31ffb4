import {Animated, Easing, Platform} from 'react-native';

export const glide = (
  value: Animated.Value,
  toValue: number,
  durationMs: number,
): Animated.CompositeAnimation =>
  Animated.timing(value, {
    toValue,
    duration: durationMs,
    easing: Easing.out(Easing.quad),
    useNativeDriver: Platform.OS !== 'web',
  });
