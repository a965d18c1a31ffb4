import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {RADIUS, SIZE, SPACE, TONES} from '../constant';
import type {Tone} from '../constant';
import {useTheme} from '../hooks/useTheme';
import type {Offer} from './Button';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

const COMPACT_HEIGHT = 32;

interface Props {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Omit<Offer, 'icon'>;
  /** A 32 dp strip with square corners. Its action keeps a full-size touch target. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Banner = ({
  title,
  message,
  tone = 'primary',
  icon,
  action,
  compact,
  style,
}: Props): ReactNode => {
  const {colors} = useTheme();
  const {ink, tint} = TONES[tone];
  return (
    <View
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        compact && styles.compactBanner,
        {backgroundColor: colors[tint]},
        style,
      ]}>
      <View style={[styles.stripe, {backgroundColor: colors[ink]}]} />
      <Icon name={icon ?? ICONS[tone]} size={20} color={ink} />
      <View
        style={[
          styles.textContainer,
          compact && styles.compactTextContainer,
          !action && styles.last,
        ]}>
        <Text variant={compact ? 'small' : 'label'} color={ink}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={ink}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable
          onPress={action.onPress}
          aria-busy={action.busy}
          disabled={action.disabled || action.busy}
          style={[styles.action, compact && styles.compactAction]}>
          <Text
            variant={compact ? 'small' : 'label'}
            weight="extraBold"
            color={ink}
            align="center"
            style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    borderRadius: RADIUS.banner,
    overflow: 'hidden',
  },
  stripe: {width: 4, alignSelf: 'stretch'},
  textContainer: {flex: 1, paddingVertical: SPACE.small},
  last: {paddingRight: SPACE.gap},
  action: {
    maxWidth: '40%',
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: SPACE.tight,
    paddingRight: SPACE.gap,
    minWidth: SIZE.target,
  },
  compactBanner: {
    minHeight: COMPACT_HEIGHT,
    borderRadius: 0,
    overflow: 'visible',
    zIndex: 1,
  },
  compactTextContainer: {paddingVertical: SPACE.tight},
  compactAction: {
    minHeight: SIZE.target,
    marginVertical: (COMPACT_HEIGHT - SIZE.target) / 2,
  },
  link: {textDecorationLine: 'underline'},
});
