import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE, TONES} from '../constant';
import type {Tone} from '../constant';
import {useTheme} from '../hooks/useTheme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = ({label, tone = 'neutral', icon}: Props): ReactNode => {
  const {colors} = useTheme();
  const {ink, tint} = TONES[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.hug, styles.badge, {backgroundColor: colors[tint]}]}>
        {icon && <Icon name={icon} size={14} color={ink} />}
        <Text
          variant="small"
          weight="bold"
          color={ink}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hug: {flexDirection: 'row', flexShrink: 1},
  badge: {
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: 10,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.pill,
  },
  label: {flexShrink: 1},
});
