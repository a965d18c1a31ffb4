import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {Animated, Pressable, StyleSheet} from 'react-native';
import type {ViewProps} from 'react-native';
import {themedStyles} from '../../hooks/useTheme';
import {glide} from '../../lib/motion';

interface AppearProps extends ViewProps {
  /** How far below its place it starts. */
  fromY?: number;
}

/** Fades and slides in when it mounts. */
export const Appear = ({
  fromY = 0,
  style,
  ...props
}: AppearProps): ReactNode => {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => glide(opacity, 1, 160).start(), [opacity]);
  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [fromY, 0],
  });
  return (
    <Animated.View
      {...props}
      style={[style, {opacity, transform: [{translateY}]}]}
    />
  );
};

/** Dims what is behind a sheet or an alert. */
export const Scrim = ({onPress}: {onPress(): void}): ReactNode => (
  <Appear aria-hidden style={StyleSheet.absoluteFill}>
    <Pressable tabIndex={-1} onPress={onPress} style={useStyles().scrim} />
  </Appear>
);

const useStyles = themedStyles(colors => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
}));
