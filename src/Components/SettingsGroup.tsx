import type {ReactNode} from 'react';
import {Switch, View} from 'react-native';
import {FIXED, RADIUS, SPACE} from '../constant';
import {themedStyles, useTheme} from '../hooks/useTheme';
import {IconDisc} from './Icon';
import {Divided} from './Layout';
import {ListRow} from './ListRow';
import type {ListRowProps} from './ListRow';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface GroupProps {
  title?: string;
  /** A line of explanation under the group. */
  note?: string;
  children: ReactNode;
}

/** A box of rows of any kind, with a line between each two. */
export const SettingsGroup = ({
  title,
  note,
  children,
}: GroupProps): ReactNode => {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <Text
          role="heading"
          aria-level={2}
          variant="overline"
          color="muted"
          style={styles.aside}>
          {title}
        </Text>
      ) : null}
      <View style={styles.box}>
        <Divided>{children}</Divided>
      </View>
      {note ? (
        <Text variant="caption" color="muted" style={styles.aside}>
          {note}
        </Text>
      ) : null}
    </View>
  );
};

interface RowProps extends Pick<
  ListRowProps,
  'icon' | 'tone' | 'trailing' | 'chevron' | 'onPress' | 'disabled'
> {
  label: string;
  hint?: string;
  /** The present setting. */
  value?: string;
}

export const SettingsRow = ({
  label,
  hint,
  value,
  icon,
  tone,
  trailing,
  ...props
}: RowProps): ReactNode => {
  const styles = useStyles();
  return (
    <ListRow
      {...props}
      title={label}
      titleColor={tone === 'danger' ? 'danger' : 'text'}
      subtitle={hint}
      leading={icon && <IconDisc name={icon} tone={tone} size={34} square />}
      trailing={
        value ? (
          <Text
            variant="caption"
            color="muted"
            align="right"
            numberOfLines={2}
            style={styles.value}>
            {value}
          </Text>
        ) : (
          trailing
        )
      }
    />
  );
};

export interface SwitchRowProps extends Pick<
  RowProps,
  'label' | 'hint' | 'icon' | 'tone' | 'disabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. */
export const SwitchRow = ({
  value,
  onChange,
  disabled,
  ...row
}: SwitchRowProps): ReactNode => {
  const styles = useStyles();
  const {colors} = useTheme();
  // The web has its own name for the thumb when it is on.
  const thumb = {thumbColor: FIXED.white, activeThumbColor: FIXED.white};
  return (
    <Touchable
      role="switch"
      aria-label={row.label}
      aria-checked={value}
      accessibilityHint={row.hint}
      disabled={disabled}
      onPress={() => onChange(!value)}>
      <SettingsRow
        {...row}
        trailing={
          <View aria-hidden style={styles.untouchable}>
            <Switch
              value={value}
              trackColor={{true: colors.primary, false: colors.fieldBorder}}
              {...thumb}
            />
          </View>
        }
      />
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  group: {gap: SPACE.small, marginBottom: SPACE.small},
  aside: {paddingHorizontal: SPACE.tight},
  box: {
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  value: {maxWidth: '40%'},
  untouchable: {pointerEvents: 'none'},
}));
