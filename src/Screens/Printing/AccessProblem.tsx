import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../Components';
import {useAction, useServices} from '../../hooks';
import type {PrinterAccess} from '../../service/ports';

interface Props {
  access: Exclude<PrinterAccess, 'ready'>;
}

/** Why the phone can't use Bluetooth, and what to do about it. */
export const AccessProblem = ({access}: Props): ReactNode => {
  const {t} = useTranslation();
  const {device} = useServices().ports;
  const openSettings = useAction(() => device.openSettings());
  return (
    <Banner
      tone="warning"
      icon={
        access === 'unsupported' ? 'cellphone-information' : 'bluetooth-off'
      }
      title={t(`printer.problems.${access}`)}
      message={t(`printer.advice.${access}`)}
      action={
        access === 'denied'
          ? {label: t('printer.openSettings'), onPress: openSettings.run}
          : undefined
      }
    />
  );
};
