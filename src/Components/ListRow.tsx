import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {SIZE, SPACE} from '../constant';
import type {ColorName, Tone} from '../constant';
import {Icon, IconDisc} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';
import {Surface} from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** A figure at the end, with a small line under it. */
  value?: string;
  valueNote?: string;
  /** A badge, or a button when the row itself is not one. */
  trailing?: ReactNode;
  /** By default, a row that can be pressed has one. */
  chevron?: boolean;
  onPress?(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export const ListRow = ({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  value,
  valueNote,
  trailing,
  chevron,
  style,
  ...props
}: ListRowProps): ReactNode => (
  <Surface {...props} style={[styles.row, style]}>
    {icon ? <IconDisc name={icon} tone={tone} size={40} /> : leading}
    <View style={styles.words}>
      <Text weight="semiBold" color={titleColor} numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="muted" numberOfLines={3}>
          {subtitle}
        </Text>
      ) : null}
    </View>
    {value !== undefined && (
      <View style={styles.figure}>
        <Text weight="extraBold" align="right" tabular>
          {value}
        </Text>
        {valueNote ? (
          <Text variant="caption" color="muted" align="right">
            {valueNote}
          </Text>
        ) : null}
      </View>
    )}
    {trailing}
    {(chevron ?? Boolean(props.onPress)) && (
      <View style={styles.chevron}>
        <Icon name="chevron-right" size={20} color="muted" />
      </View>
    )}
  </Surface>
);

interface KeyValueProps {
  label: string;
  value: string;
  /** For a total. */
  strong?: boolean;
  color?: ColorName;
}

export const KeyValue = ({
  label,
  value,
  strong,
  color,
}: KeyValueProps): ReactNode => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${value}`}
    style={styles.pair}>
    <Text
      variant={strong ? 'subheading' : 'body'}
      color={strong ? 'text' : 'muted'}
      style={styles.words}>
      {label}
    </Text>
    <Text
      variant={strong ? 'subheading' : 'body'}
      weight={strong ? 'extraBold' : 'bold'}
      color={color}
      align="right"
      tabular
      style={styles.figure}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingVertical: 10,
  },
  pair: {flexDirection: 'row', gap: SPACE.gap, paddingVertical: 2},
  words: {flex: 1},
  figure: {maxWidth: '62%'},
  chevron: {marginHorizontal: -SPACE.tight},
});
