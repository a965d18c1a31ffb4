import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsGroup, SettingsRow} from '../../Components';
import {useAppNavigation, useAppSelector} from '../../hooks';
import {selectDevice} from '../../redux/ledgerSlice';

/** The Settings rows that navigate to the import, export and backup screens. */
export const TransferGroup = (): ReactNode => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {mode} = useAppSelector(selectDevice);
  return (
    <SettingsGroup title={t('transfer.section')}>
      {mode === 'standalone' && (
        <SettingsRow
          icon="file-import-outline"
          label={t('importRoutes.title')}
          hint={t('importRoutes.hint')}
          onPress={() => navigate('ImportRoutes')}
        />
      )}
      <SettingsRow
        icon="file-export-outline"
        label={t('exportSales.title')}
        hint={t('exportSales.hint')}
        onPress={() => navigate('ExportSales')}
      />
      <SettingsRow
        icon="backup-restore"
        label={t('backup.title')}
        hint={t('backup.hint')}
        onPress={() => navigate('Backup')}
      />
    </SettingsGroup>
  );
};
