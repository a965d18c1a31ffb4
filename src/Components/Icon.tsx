import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONES} from '../constant';
import type {ColorName, Tone} from '../constant';
import {useTheme} from '../hooks/useTheme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: the control around it carries the label. */
export const Icon = memo(
  ({name, size = 22, color = 'text'}: IconProps): ReactNode => (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useTheme().colors[color]}
    />
  ),
);

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  /** A rounded box, as in a settings row. */
  square?: boolean;
}

export const IconDisc = memo(
  ({name, tone = 'primary', size = 36, square}: IconDiscProps): ReactNode => {
    const {ink, tint} = TONES[tone];
    const shape = {
      width: size,
      height: size,
      borderRadius: size * (square ? 0.28 : 0.5),
      backgroundColor: useTheme().colors[tint],
    };
    return (
      <View style={[styles.disc, shape]}>
        <Icon name={name} size={Math.round(size * 0.55)} color={ink} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center'},
});
