import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button} from '../../../Components';
import {useAction, useServices, useToast} from '../../../hooks';
import {usePosition} from '../../../hooks/usePosition';

/** Six decimals of a degree are about 10 cm. */
const trimmed = (degrees: number): number => Number(degrees.toFixed(6));

export const MyPosition = ({
  onFound,
}: {
  onFound(position: {lat: number; lng: number}): void;
}): ReactNode => {
  const {t} = useTranslation();
  const {device} = useServices().ports;
  const toast = useToast();
  const openSettings = useAction(() => device.openSettings());
  const {status, find} = usePosition(({lat, lng, accuracyM}) => {
    onFound({lat: trimmed(lat), lng: trimmed(lng)});
    toast(t('stage.position.found', {metres: Math.ceil(accuracyM)}), 'success');
  });
  const searching = status === 'searching';

  return (
    <>
      <Button
        label={t(searching ? 'stage.position.searching' : 'stage.position.use')}
        icon="crosshairs-gps"
        variant="secondary"
        compact
        busy={searching}
        onPress={find}
      />
      {status === 'denied' && (
        <Banner
          tone="warning"
          title={t('stage.position.denied')}
          action={{
            label: t('stage.position.openSettings'),
            onPress: openSettings.run,
          }}
        />
      )}
      {status === 'noFix' && (
        <Banner
          tone="warning"
          title={t('stage.position.noFix')}
          message={t('stage.position.noFixAdvice')}
        />
      )}
    </>
  );
};
