import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Divided, ListRow, Text} from '../../Components';
import type {ListRowProps} from '../../Components';
import {SPACE} from '../../constant';
import {useAppNavigation, useAppSelector} from '../../hooks';
import {useBehindPin} from '../../hooks/useBehindPin';
import {selectPairedPrinter} from '../../redux/printerSlice';
import {usePairPrinter} from './usePairPrinter';

/** What a new standalone phone still needs. */
export const NextSteps = (): ReactNode => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const hasRoute = useAppSelector(state => state.catalog.routeCount > 0);
  const hasPrinter = useAppSelector(selectPairedPrinter) !== null;
  const makeRoute = useBehindPin(t('home.steps.routeReason'), () =>
    navigation.navigate('RouteEditor', {}),
  );

  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="subheading">
        {t('home.steps.title')}
      </Text>
      <Divided>
        <Step
          done={hasRoute}
          icon="map-marker-path"
          title={t('home.steps.route')}
          subtitle={t('home.steps.routeHint')}
          onPress={makeRoute}
        />
        <Step
          done={hasPrinter}
          icon="printer-outline"
          title={t('home.steps.printer')}
          subtitle={t('home.steps.printerHint')}
          onPress={usePairPrinter()}
        />
      </Divided>
    </Card>
  );
};

const Step = ({done, ...row}: ListRowProps & {done: boolean}): ReactNode => {
  const {t} = useTranslation();
  return done ? (
    <ListRow
      icon="check"
      tone="success"
      title={row.title}
      subtitle={t('common.done')}
    />
  ) : (
    <ListRow {...row} />
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: SPACE.tight},
});
