import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsGroup, SettingsRow} from '../../../Components';
import {useAppNavigation, useAppSelector} from '../../../hooks';
import {selectDevice} from '../../../redux/ledgerSlice';

export const PhoneGroups = (): ReactNode => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {printer, mode} = useAppSelector(selectDevice);
  return (
    <>
      <SettingsGroup title={t('settings.sections.printing')}>
        <SettingsRow
          icon="printer-outline"
          label={t('printer.title')}
          value={
            printer ? printer.name || printer.address : t('printer.status.none')
          }
          onPress={() => navigate('PrinterSettings')}
        />
        <SettingsRow
          icon="page-layout-header-footer"
          label={t('ticketTemplate.title')}
          onPress={() => navigate('TicketTemplate')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.sections.records')}>
        <SettingsRow
          icon="history"
          label={t('audit.title')}
          onPress={() => navigate('AuditTrail')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.sections.phone')}>
        <SettingsRow
          icon="cellphone-link"
          label={t('deviceMode.title')}
          value={t(`modes.${mode ?? 'standalone'}`)}
          onPress={() => navigate('DeviceMode')}
        />
        {mode === 'linked' && (
          <SettingsRow
            icon="cloud-sync-outline"
            label={t('sync.title')}
            hint={t('settings.syncHint')}
            onPress={() => navigate('SyncStatus')}
          />
        )}
      </SettingsGroup>
    </>
  );
};
