import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from '../../Components';
import type {IconName, TouchableProps} from '../../Components';
import {SIZE} from '../../constant';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
}

/** An icon over its label, for where width is short. */
export const StackedButton = ({
  icon,
  label,
  style,
  ...props
}: Props): ReactNode => (
  <Touchable aria-label={label} {...props} style={[styles.button, style]}>
    <Icon name={icon} size={20} color="primary" />
    <Text
      variant="small"
      weight="bold"
      color="primary"
      numberOfLines={1}
      adjustsFontSizeToFit>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minWidth: 60,
    maxWidth: 100,
    minHeight: SIZE.target,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
});
