import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {RouteSummary} from '@farestub/core/model';
import {ListRow, Text} from '../../Components';
import type {ListRowProps} from '../../Components';
import {RADIUS} from '../../constant';
import {themedStyles} from '../../hooks';

const FITS_PLATE = 8;

export const RouteRow = ({
  route,
  subtitle,
  ...props
}: Partial<ListRowProps> & {route: RouteSummary}): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const details =
    subtitle ?? t('routePicker.stageCount', {total: route.stageCount});
  if (route.code.length > FITS_PLATE) {
    return (
      <ListRow
        icon="routes"
        title={route.name}
        subtitle={`${route.code} · ${details}`}
        {...props}
      />
    );
  }
  return (
    <ListRow
      leading={
        <View style={styles.plate}>
          <Text
            variant="label"
            weight="extraBold"
            color="onPrimary"
            align="center">
            {route.code}
          </Text>
        </View>
      }
      title={route.name}
      subtitle={details}
      {...props}
    />
  );
};

const useStyles = themedStyles(colors => ({
  plate: {
    minWidth: 52,
    minHeight: 36,
    padding: 6,
    justifyContent: 'center',
    borderRadius: RADIUS.banner,
    backgroundColor: colors.primary,
  },
}));
