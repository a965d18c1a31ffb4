import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {ActivityIndicator, Animated, PanResponder, View} from 'react-native';
import {RADIUS, SIZE, SPACE} from '../constant';
import {useLatest} from '../hooks/useLatest';
import {themedStyles, useTheme} from '../hooks/useTheme';
import {glide} from '../lib/motion';
import {Icon} from './Icon';
import {Text} from './Text';

const THUMB = SIZE.target + SPACE.tight;
const FAR_ENOUGH = 0.8;

interface Props {
  label: string;
  onConfirm(): void;
  busy?: boolean;
}

/** A tap does nothing. A screen reader's double tap, or Enter, does what the swipe does. */
export const SwipeToConfirm = ({
  label,
  onConfirm,
  busy = false,
}: Props): ReactNode => {
  const styles = useStyles();
  const {colors} = useTheme();
  const [translateX] = useState(() => new Animated.Value(0));
  const [travel, setTravel] = useState(THUMB);
  const confirm = useLatest(() => busy || onConfirm());

  const {panHandlers} = useMemo(() => {
    const slideBack = (): void => glide(translateX, 0, 220).start();
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, {dx}) =>
        translateX.setValue(Math.min(Math.max(dx, 0), travel)),
      onPanResponderRelease: (_, {dx}) => {
        if (dx >= travel * FAR_ENOUGH) {
          confirm();
        }
        slideBack();
      },
      onPanResponderTerminate: slideBack,
    });
  }, [confirm, translateX, travel]);

  const keyboard = {
    onKeyDown: ({nativeEvent: {key}}: {nativeEvent: {key: string}}) =>
      (key === 'Enter' || key === ' ') && confirm(),
  };
  const opacity = translateX.interpolate({
    inputRange: [0, travel / 2],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-busy={busy}
      tabIndex={0}
      accessibilityActions={[{name: 'activate'}]}
      onAccessibilityAction={confirm}
      onAccessibilityTap={confirm}
      onLayout={({nativeEvent: {layout}}) =>
        setTravel(Math.max(THUMB, layout.width - THUMB - 2 * SPACE.tight))
      }
      style={styles.track}
      {...keyboard}>
      <Animated.View style={[styles.label, {opacity}]}>
        <Text
          variant="subheading"
          weight="extraBold"
          color="onPrimary"
          align="center"
          numberOfLines={2}
          selectable={false}>
          {label}
        </Text>
      </Animated.View>
      <Animated.View
        {...panHandlers}
        style={[styles.thumb, {transform: [{translateX}]}]}>
        {busy ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="chevron-double-right" size={28} color="primary" />
        )}
      </Animated.View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  track: {
    minHeight: THUMB + 2 * SPACE.tight,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  label: {paddingLeft: THUMB + SPACE.gap, paddingRight: SPACE.section},
  thumb: {
    position: 'absolute',
    left: SPACE.tight,
    width: THUMB,
    height: THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimary,
  },
}));
