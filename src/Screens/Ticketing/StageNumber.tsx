import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../../Components';
import {RADIUS, SPACE} from '../../constant';
import {themedStyles} from '../../hooks';

interface Props {
  order: number;
  marked?: boolean;
}

export const StageNumber = ({order, marked}: Props): ReactNode => {
  const styles = useStyles();
  return (
    <View style={[styles.disc, marked && styles.marked]}>
      <Text
        variant="small"
        weight="extraBold"
        color={marked ? 'onPrimary' : 'text'}>
        {order}
      </Text>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  disc: {
    minWidth: 32,
    height: 32,
    paddingHorizontal: SPACE.tight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.quiet,
  },
  marked: {backgroundColor: colors.primary},
}));
