import type {ReactNode} from 'react';
import {View} from 'react-native';
import {RADIUS, SIZE, SPACE} from '../constant';
import {themedStyles} from '../hooks/useTheme';
import type {Option, OptionValue} from './Select';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** `tabs` switch what is shown; a `choice` sets a value. */
  kind?: 'tabs' | 'choice';
}

export const SegmentedTabs = <Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  kind = 'tabs',
}: Props<Value>): ReactNode => {
  const styles = useStyles();
  return (
    <View
      role={kind === 'tabs' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.track}>
      {options.map(option => {
        const active = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            {...(kind === 'tabs'
              ? {role: 'tab', 'aria-selected': active}
              : {role: 'radio', 'aria-checked': active})}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, active && styles.active]}>
              <Text
                variant="label"
                weight="bold"
                color={active ? 'onPrimary' : 'muted'}
                align="center"
                numberOfLines={2}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.track,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.quiet,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.small,
    borderRadius: RADIUS.track - 4,
  },
  active: {backgroundColor: colors.primary},
}));
