import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal} from '@farestub/core/refusal';
import {PinInput} from '../../Components';
import {useHaptics, useLoader, useServices} from '../../hooks';
import {describeError} from '../../i18n/messages';
import {KeychainLoader} from './KeychainLoader';
import {LockCountdown} from './LockCountdown';

interface Props {
  /** What it throws shows under the boxes. */
  onAccepted(pin: string): unknown;
}

/** The PIN's boxes, or the countdown while the gate is locked. */
export const PinCheck = ({onAccepted}: Props): ReactNode => {
  const {t} = useTranslation();
  const {pin, ports} = useServices();
  const haptics = useHaptics();
  const [error, setError] = useState<string>();
  const lockedUntil = useLoader(async () => {
    const forMs = await pin.lockedForMs();
    return forMs > 0 ? ports.clock.monotonicMs() + forMs : null;
  }, []);

  const check = async (digits: string): Promise<boolean> => {
    setError(undefined);
    try {
      await pin.verify(digits);
      await onAccepted(digits);
      return true;
    } catch (failure) {
      haptics.play('error');
      if (isRefusal(failure, 'pinLocked')) {
        lockedUntil.reload();
      } else {
        setError(describeError(t, failure));
      }
      return false;
    }
  };

  return (
    <KeychainLoader loader={lockedUntil}>
      {untilMs =>
        untilMs === null ? (
          <PinInput label={t('pin.label')} error={error} onComplete={check} />
        ) : (
          <LockCountdown
            key={untilMs}
            untilMs={untilMs}
            onEnd={lockedUntil.reload}
          />
        )
      }
    </KeychainLoader>
  );
};
