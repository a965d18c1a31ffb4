import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button} from '../../Components';
import {useAppSelector, useLoader, useServices} from '../../hooks';
import {selectDevice} from '../../redux/ledgerSlice';
import {KeychainLoader} from './KeychainLoader';
import {PinCheck} from './PinCheck';
import {ResetByCode} from './ResetByCode';
import {ResetByKey} from './ResetByKey';

/** Every way past the gate: the PIN, or setting a new one with the key or a mailed code. */
export const PinEntry = ({onAccepted}: {onAccepted(): void}): ReactNode => {
  const {t} = useTranslation();
  const {pin} = useServices();
  const {mode, operatorId} = useAppSelector(selectDevice);
  const [resetting, setResetting] = useState(false);
  const loader = useLoader(() => pin.isSet(), [operatorId]);
  const linked = mode === 'linked';
  const Reset = linked ? ResetByCode : ResetByKey;

  return (
    <KeychainLoader loader={loader}>
      {isSet => {
        if (resetting) {
          return (
            <Reset
              isSet={isSet}
              onDone={onAccepted}
              onCancel={() => setResetting(false)}
            />
          );
        }
        return isSet ? (
          <>
            <PinCheck onAccepted={() => onAccepted()} />
            <Button
              label={t('pin.forgot')}
              variant="ghost"
              compact
              onPress={() => setResetting(true)}
            />
          </>
        ) : (
          <>
            <Banner
              title={t('refusals.pinNotSet')}
              message={t(linked ? 'pin.noneLinked' : 'pin.noneStandalone')}
            />
            <Button label={t('pin.set')} onPress={() => setResetting(true)} />
          </>
        );
      }}
    </KeychainLoader>
  );
};
