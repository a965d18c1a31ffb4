import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, SettingsGroup, SettingsRow, Text} from '../../../Components';
import {useAppSelector, useServices} from '../../../hooks';
import {useSettingsLock} from '../../../hooks/useSettingsLock';
import {selectDevice} from '../../../redux/ledgerSlice';
import {TransferGroup} from '../../Transfer/TransferGroup';
import {LinkedNotice, TripNotice} from '../EditNotice';
import {ClockBanner} from './ClockBanner';
import {NetworkGroup} from './NetworkGroup';
import {PhoneGroups} from './PhoneGroups';
import {PinGroup} from './PinGroup';
import type {PinErrands} from './PinGroup';
import {TripsGroup} from './TripsGroup';

export const Menu = (errands: PinErrands): ReactNode => {
  const {t} = useTranslation();
  const {lock} = useSettingsLock();
  const about = [
    [t('settings.version'), useServices().ports.device.appVersion],
    [t('deviceMode.deviceId'), useAppSelector(selectDevice).id],
  ] as const;
  return (
    <Screen
      title={t('tabs.Settings')}
      action={{label: t('settings.lock'), icon: 'lock-outline', onPress: lock}}
      grouped>
      <ClockBanner />
      <LinkedNotice />
      <TripNotice />
      <NetworkGroup />
      <TripsGroup />
      <PhoneGroups />
      <TransferGroup />
      <PinGroup {...errands} />
      <SettingsGroup title={t('settings.sections.about')}>
        {about.map(([label, value]) => (
          <SettingsRow
            key={label}
            label={label}
            trailing={
              <Text selectable variant="caption" color="muted">
                {value}
              </Text>
            }
          />
        ))}
      </SettingsGroup>
    </Screen>
  );
};
