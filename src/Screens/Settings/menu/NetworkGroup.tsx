import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsGroup, SettingsRow} from '../../../Components';
import {useAppNavigation, useAppSelector, useFormat} from '../../../hooks';
import {CurrencyRow} from './CurrencyRow';

export const NetworkGroup = (): ReactNode => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {number} = useFormat();
  const {routeCount, passCount, settings} = useAppSelector(
    state => state.catalog,
  );
  return (
    <SettingsGroup title={t('settings.sections.network')}>
      <SettingsRow
        icon="routes"
        label={t('routes.title')}
        value={number(routeCount)}
        onPress={() => navigate('Routes')}
      />
      <SettingsRow
        icon="folder-multiple-outline"
        label={t('groups.title')}
        value={number(settings.groups.length)}
        onPress={() => navigate('Groups')}
      />
      <SettingsRow
        icon="sale-outline"
        label={t('fareRules.title')}
        hint={t('fareRules.hint')}
        onPress={() => navigate('FareRules')}
      />
      <SettingsRow
        icon="card-account-details-outline"
        label={t('passes.title')}
        value={number(passCount)}
        onPress={() => navigate('Passes')}
      />
      <CurrencyRow />
    </SettingsGroup>
  );
};
