import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS, settingsSchema} from '@farestub/core/model';
import {firstOrder, stageName} from '@farestub/core/stages';
import {
  Button,
  FormWhole,
  SettingsGroup,
  SettingsRow,
  Sheet,
} from '../../../Components';
import {
  useAction,
  useAppForm,
  useAppNavigation,
  useAppSelector,
  useConfirm,
  useFormat,
  useServices,
  useToast,
} from '../../../hooks';
import {selectSettings} from '../../../redux/catalogSlice';
import {selectOpenTrip} from '../../../redux/ledgerSlice';

export const TripsGroup = (): ReactNode => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {number} = useFormat();
  const {expenseTypes, defaultRadiusM} = useAppSelector(selectSettings);
  const [editingRadius, setEditingRadius] = useState(false);
  return (
    <>
      <SettingsGroup title={t('settings.sections.trips')}>
        <SettingsRow
          icon="receipt-text-outline"
          tone="warning"
          label={t('expenseTypes.title')}
          value={number(expenseTypes.length)}
          onPress={() => navigate('ExpenseTypes')}
        />
        <SettingsRow
          icon="map-marker-radius-outline"
          tone="warning"
          label={t('settings.radius.title')}
          value={`${number(defaultRadiusM)} ${t('stage.metres')}`}
          onPress={() => setEditingRadius(true)}
        />
        <StageLockRow />
      </SettingsGroup>
      {editingRadius && <RadiusSheet onClose={() => setEditingRadius(false)} />}
    </>
  );
};

const RadiusSheet = ({onClose}: {onClose(): void}): ReactNode => {
  const {t} = useTranslation();
  const {editing} = useServices();
  const {number} = useFormat();
  const {defaultRadiusM} = useAppSelector(selectSettings);
  const form = useAppForm({
    schema: settingsSchema.pick({defaultRadiusM: true}),
    defaultValues: {defaultRadiusM},
    onSubmit: values => editing.saveSettings(values).then(onClose),
  });
  return (
    <Sheet
      visible
      title={t('settings.radius.title')}
      subtitle={t('settings.radius.advice')}
      dirty={form.dirty}
      onClose={onClose}>
      <FormWhole
        control={form.control}
        name="defaultRadiusM"
        label={t('stage.radius')}
        hint={t('settings.radius.hint', {
          min: number(LIMITS.radiusMinM),
          max: number(LIMITS.radiusMaxM),
        })}
        suffix={t('stage.metres')}
        onSubmitEditing={form.submit}
      />
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
};

const StageLockRow = (): ReactNode => {
  const {t} = useTranslation();
  const {trips} = useServices();
  const confirm = useConfirm();
  const toast = useToast();
  const open = useAppSelector(selectOpenTrip);
  const stages = open?.tariff.route.stages ?? [];
  const lockedBefore =
    open &&
    open.trip.lockedBelowOrder !==
      firstOrder(open.trip.direction, stages.length) &&
    stageName(stages, open.trip.lockedBelowOrder);

  const reset = useAction(async () => {
    const sure = await confirm({
      title: t('settings.stageLock.ask'),
      message: t('settings.stageLock.advice'),
      confirmLabel: t('settings.stageLock.reset'),
      icon: 'lock-open-variant-outline',
    });
    if (sure) {
      await trips.resetLock();
      toast(t('settings.stageLock.done'), 'success');
    }
  });

  return (
    <SettingsRow
      icon="lock-open-variant-outline"
      tone={lockedBefore ? 'warning' : 'neutral'}
      label={t('settings.stageLock.title')}
      hint={
        lockedBefore
          ? t('settings.stageLock.before', {name: lockedBefore})
          : t('settings.stageLock.none')
      }
      onPress={lockedBefore ? reset.run : undefined}
    />
  );
};
