import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {routeLabel} from '@farestub/core/reports';
import type {CheckReport as Report, SheetSection} from '@farestub/core/reports';
import {
  Badge,
  Button,
  Loaded,
  Row,
  Screen,
  Skeleton,
  StatTile,
  Text,
} from '../../Components';
import {SPACE} from '../../constant';
import {useFormat, useServices} from '../../hooks';
import {useListFromTop} from '../../hooks/useListFromTop';
import {InspectionSheet, InspectionVerdict} from './Inspection';
import {NoTrip} from './NoTrip';
import {Figures, findSection} from './parts/Figures';
import {Hero} from './parts/Hero';
import {PrintButton} from './parts/PrintButton';
import {useReport} from './parts/useReport';

/** An inspector wants the serials first, where the paper starts with the trip's details. */
const listedSections = ({destinations, sheet}: Report): SheetSection[] =>
  [
    ...destinations.map(({order}) => `to:${order}`),
    'voids',
    'inspections',
    'facts',
  ].flatMap(id => findSection(sheet, id) ?? []);

export const CheckReport = (): ReactNode => {
  const {t} = useTranslation();
  const {reports} = useServices();
  const [inspecting, setInspecting] = useState(false);
  const loader = useReport(reports.check, []);
  const {data} = loader;
  const list = useListFromTop<SheetSection>(data?.inspections.length);

  return (
    <Screen
      title={t('sheet.titles.check')}
      subtitle={data ? routeLabel(data.trip) : undefined}
      scroll={false}
      padded={false}
      footer={
        data && (
          <Row equal gap={SPACE.small}>
            <Button
              compact
              variant="secondary"
              label={t('inspection.record')}
              onPress={() => setInspecting(true)}
            />
            <PrintButton
              compact
              kind="check"
              shortLabel={t('reports.print.short')}
              report={reports.check}
            />
          </Row>
        )
      }>
      <Loaded
        loader={loader}
        skeleton={
          <View style={styles.page}>
            <Skeleton card={120} rows={3} />
          </View>
        }>
        {report =>
          report ? (
            <FlashList
              {...list}
              data={listedSections(report)}
              keyExtractor={section => section.id}
              contentContainerStyle={styles.page}
              ListHeaderComponent={<Load report={report} />}
              renderItem={({item}) => <Figures section={item} />}
            />
          ) : (
            <NoTrip />
          )
        }
      </Loaded>
      {data && inspecting && (
        <InspectionSheet
          onBoard={data.onBoard}
          onClose={() => setInspecting(false)}
        />
      )}
    </Screen>
  );
};

const Load = ({report}: {report: Report}): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const kinds = findSection(report.sheet, 'types');
  const latest = report.inspections[report.inspections.length - 1];
  return (
    <View style={styles.load}>
      {latest && (
        <InspectionVerdict
          headCount={latest.headCount}
          onBoard={latest.onBoard}
          message={`${latest.inspector} · ${format.time(latest.at)}`}
        />
      )}
      <Hero
        label={t('sheet.onBoard')}
        value={format.number(report.onBoard)}
        badge={
          <Badge
            tone="primary"
            icon="map-marker-outline"
            label={report.stageName}
          />
        }>
        {kinds ? (
          <Row gap={6} style={styles.kinds}>
            {kinds.rows.map(({id, label, value}) => (
              <Badge key={id} label={`${label} ${value}`} />
            ))}
          </Row>
        ) : (
          <Text variant="caption" color="muted">
            {t('inspection.nobodyAdvice')}
          </Text>
        )}
      </Hero>
      <Row equal>
        <StatTile
          icon="exit-run"
          label={t('sheet.alightedHere')}
          value={format.number(report.alightedHere)}
        />
        <StatTile
          icon="account-check-outline"
          tone="success"
          label={t('sheet.dropped')}
          value={format.number(report.dropped)}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.section},
  load: {gap: SPACE.gap, paddingTop: SPACE.small},
  kinds: {flexWrap: 'wrap'},
});
