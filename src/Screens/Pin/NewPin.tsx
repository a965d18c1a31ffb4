import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PinInput} from '../../Components';
import {useAction, useHaptics} from '../../hooks';
import {Prompt} from './Prompt';

interface Props {
  /** Gets the PIN once it has been typed twice. What it throws shows under the boxes. */
  onChosen(pin: string): unknown;
}

export const NewPin = ({onChosen}: Props): ReactNode => {
  const {t} = useTranslation();
  const haptics = useHaptics();
  const [first, setFirst] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const choose = useAction(onChosen, setError);
  const step = first === null ? 'choose' : 'repeat';

  const complete = async (digits: string): Promise<boolean> => {
    setError(undefined);
    if (first === null) {
      setFirst(digits);
    } else if (digits === first) {
      await choose.run(digits);
    } else {
      haptics.play('error');
      setFirst(null);
      setError(t('pin.new.mismatch'));
      return false;
    }
    return true;
  };

  return (
    <>
      <Prompt
        icon={first === null ? 'lock-plus-outline' : 'lock-check-outline'}
        title={t(`pin.new.${step}.title`)}
        message={t(`pin.new.${step}.message`)}
      />
      <PinInput
        label={t(`pin.new.${step}.label`)}
        error={error}
        onComplete={complete}
      />
    </>
  );
};
