import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Screen, SettingsGroup, SettingsRow} from '../../Components';
import {
  useAction,
  useAppNavigation,
  useAppSelector,
  useConfirm,
  useFormat,
} from '../../hooks';
import {selectDevice} from '../../redux/ledgerSlice';
import type {ChooserProps, Mode} from './ModeSetUp';

/** What the phone is now, and the ways to change it. */
export const PresentMode = ({onChoose}: ChooserProps): ReactNode => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const format = useFormat();
  const device = useAppSelector(selectDevice);
  const operator = useAppSelector(state => state.catalog.operator);
  const tripOpen = useAppSelector(state => state.ledger.open !== null);
  const unsent = useAppSelector(
    ({ledger}) => ledger.awaitingSync + ledger.refused,
  );
  const mode = device.mode ?? 'standalone';
  const linked = mode === 'linked';
  const warning = {
    icon: 'cloud-alert-outline',
    title: t('deviceMode.unsent', {
      count: unsent,
      number: format.number(unsent),
      operator: operator?.name ?? device.apiUrl,
    }),
    message: t('deviceMode.unsentAdvice'),
  } as const;

  const choose = useAction(async (next: Mode) => {
    const confirmLabel = t('common.continue');
    if (
      unsent === 0 ||
      (await confirm({...warning, confirmLabel, destructive: true}))
    ) {
      onChoose(next);
    }
  });

  return (
    <Screen grouped title={t('deviceMode.title')}>
      {tripOpen && <Banner tone="warning" title={t('refusals.tripOpen')} />}
      {!tripOpen && unsent > 0 && (
        <Banner
          tone="warning"
          icon={warning.icon}
          title={warning.title}
          action={{
            label: t('deviceMode.syncFirst'),
            onPress: () => navigation.navigate('SyncStatus'),
          }}
        />
      )}
      <SettingsGroup>
        <SettingsRow
          icon={linked ? 'link-variant' : 'cellphone'}
          tone="success"
          label={t(`modes.${mode}`)}
          hint={
            linked
              ? [
                  operator && `${operator.name} · ${operator.code}`,
                  device.apiUrl,
                ]
                  .filter(Boolean)
                  .join('\n')
              : t('deviceMode.standaloneHint')
          }
        />
        <SettingsRow
          icon="pound"
          tone="neutral"
          label={t('deviceMode.deviceId')}
          hint={device.id}
        />
      </SettingsGroup>
      <SettingsGroup
        title={t('deviceMode.change')}
        note={t('deviceMode.changeNote')}>
        <SettingsRow
          icon="domain"
          label={t(linked ? 'deviceMode.relink' : 'firstRun.linked')}
          hint={t(linked ? 'deviceMode.relinkHint' : 'deviceMode.toLinkedHint')}
          disabled={tripOpen}
          onPress={() => choose.run('linked')}
        />
        {linked && (
          <SettingsRow
            icon="cellphone"
            label={t('deviceMode.toStandalone')}
            hint={t('deviceMode.toStandaloneHint')}
            disabled={tripOpen}
            onPress={() => choose.run('standalone')}
          />
        )}
      </SettingsGroup>
    </Screen>
  );
};
