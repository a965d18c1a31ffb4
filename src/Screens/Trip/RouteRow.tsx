import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {RouteSummary} from '@farestub/core/model';
import {ListRow, Text} from '../../Components';
import type {ListRowProps} from '../../Components';
import {RADIUS} from '../../constant';
import {themedStyles} from '../../hooks';

export const RouteRow = ({
  route,
  ...props
}: Partial<ListRowProps> & {route: RouteSummary}): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <ListRow
      leading={
        <View style={styles.plate}>
          <Text
            variant={route.code.length > 5 ? 'small' : 'label'}
            weight="extraBold"
            color="onPrimary"
            align="center">
            {route.code}
          </Text>
        </View>
      }
      title={route.name}
      subtitle={t('routePicker.stageCount', {total: route.stageCount})}
      {...props}
    />
  );
};

const useStyles = themedStyles(colors => ({
  plate: {
    minWidth: 52,
    maxWidth: 96,
    minHeight: 36,
    padding: 6,
    justifyContent: 'center',
    borderRadius: RADIUS.banner,
    backgroundColor: colors.primary,
  },
}));
