import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** What every control is made of: a button that dims while it is pressed. */
export const Touchable = ({
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode => (
  <Pressable
    role="button"
    {...props}
    onPress={() => onPress?.()}
    style={({pressed}) => [
      props.disabled && styles.disabled,
      style,
      pressed && styles.pressed,
    ]}
  />
);

type SurfaceProps = Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'style' | 'children' | 'aria-label' | 'testID'
>;

/** A button when it has `onPress`, and a plain view otherwise. */
export const Surface = ({
  onPress,
  disabled,
  ...props
}: SurfaceProps): ReactNode =>
  onPress ? (
    <Touchable onPress={onPress} disabled={disabled} {...props} />
  ) : (
    <View role={props['aria-label'] ? 'group' : undefined} {...props} />
  );

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
