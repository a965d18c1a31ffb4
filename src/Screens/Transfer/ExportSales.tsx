import {useState} from 'react';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {periodQuery} from '@farestub/core/api/reports';
import {periodOf, shiftDay} from '@farestub/core/time';
import type {Period} from '@farestub/core/time';
import {
  Banner,
  Button,
  Card,
  Chip,
  ChipRow,
  Divider,
  EmptyState,
  FormDay,
  KeyValue,
  Loaded,
  Row,
  Screen,
  Skeleton,
  Text,
} from '../../Components';
import {
  useAppForm,
  useFormat,
  useLoader,
  useServices,
  useToast,
} from '../../hooks';
import type {SalesSummary} from '../../service/transfer/salesExport';
import {formatPeriod} from './formatPeriod';
import {JobProgress} from './JobProgress';
import {useJob} from './useJob';

const PERIOD_PRESETS = {
  day: today => periodOf('day', today),
  week: today => periodOf('week', today),
  month: today => periodOf('month', today),
  lastMonth: today => periodOf('month', shiftDay(today, -1, 'month')),
  year: today => ({
    from: `${today.slice(0, 4)}-01-01`,
    to: `${today.slice(0, 4)}-12-31`,
  }),
  other: null,
} satisfies Record<string, ((today: string) => Period) | null>;

type Preset = keyof typeof PERIOD_PRESETS;

export const ExportSales = (): ReactNode => {
  const {t} = useTranslation();
  const {transfer, ledger} = useServices();
  const toast = useToast();
  const [selectedPreset, setSelectedPreset] = useState<Preset>('month');
  const exportJob = useJob(async (jobOptions, period: Period) => {
    if (await transfer.exportSales(period, jobOptions)) {
      toast(t('exportSales.done'), 'success');
    }
  });
  const {control, reset, submit} = useAppForm({
    schema: periodQuery,
    defaultValues: PERIOD_PRESETS.month(ledger.today()),
    onSubmit: exportJob.run,
  });
  const {data: period} = periodQuery.safeParse(useWatch({control}));
  const summaryLoader = useLoader(
    async () => period && {period, ...(await transfer.summarizeSales(period))},
    [period?.from, period?.to],
  );

  const selectPreset = (preset: Preset): void => {
    setSelectedPreset(preset);
    if (preset !== 'other') {
      reset(PERIOD_PRESETS[preset](ledger.today()));
    }
  };

  return (
    <Screen
      title={t('exportSales.title')}
      footer={
        exportJob.busy ? (
          <JobProgress
            label={t('exportSales.exporting')}
            fraction={exportJob.progressFraction}
            onAbort={exportJob.abort}
          />
        ) : (
          <>
            {exportJob.failure && (
              <Banner tone="danger" title={exportJob.failure.message} />
            )}
            <Button
              label={t('exportSales.export')}
              icon="file-export-outline"
              disabled={summaryLoader.data?.ticketCount === 0}
              onPress={submit}
            />
          </>
        )
      }>
      <ChipRow label={t('exportSales.period')} wrap>
        {(Object.keys(PERIOD_PRESETS) as Preset[]).map(preset => (
          <Chip
            key={preset}
            label={t(`exportSales.periods.${preset}`)}
            selected={preset === selectedPreset}
            disabled={exportJob.busy}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </ChipRow>
      {selectedPreset === 'other' && (
        <Row equal>
          <FormDay
            control={control}
            name="from"
            label={t('exportSales.from')}
          />
          <FormDay control={control} name="to" label={t('exportSales.to')} />
        </Row>
      )}
      <Loaded
        loader={summaryLoader}
        skeleton={<Skeleton card={168} rows={0} />}>
        {summary => summary && <SummaryCard {...summary} />}
      </Loaded>
    </Screen>
  );
};

const SummaryCard = ({
  period,
  tripIds,
  ticketCount,
  totals,
}: SalesSummary & {period: Period}): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  if (ticketCount === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('exportSales.none')}
        message={t('exportSales.noneAdvice')}
      />
    );
  }
  return (
    <>
      <Card label={formatPeriod(format, period)}>
        {totals.map(({amount, currency}) => (
          <Text
            key={currency.code}
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {format.money(amount, currency)}
          </Text>
        ))}
        <Divider />
        <KeyValue
          label={t('transfer.tickets')}
          value={format.number(ticketCount)}
        />
        <KeyValue
          label={t('transfer.trips')}
          value={format.number(tripIds.length)}
        />
      </Card>
      <Text variant="caption" color="muted">
        {t('exportSales.note')}
      </Text>
    </>
  );
};
