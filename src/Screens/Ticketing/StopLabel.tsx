import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../../Components';
import type {TextProps} from '../../Components/Text';

const MAX_SINGLE_LINE_LENGTH = 14;

interface Props extends Pick<TextProps, 'color' | 'align'> {
  label: string;
}

/** Sets a long `label` on two smaller lines, which keeps the height of RideRow constant. */
export const StopLabel = ({label, ...textProps}: Props): ReactNode => {
  const isLong = label.length > MAX_SINGLE_LINE_LENGTH;
  return (
    <Text
      {...textProps}
      variant="label"
      weight="bold"
      numberOfLines={isLong ? 2 : 1}
      style={isLong && styles.long}>
      {label}
    </Text>
  );
};

const styles = StyleSheet.create({long: {fontSize: 12, lineHeight: 14}});
