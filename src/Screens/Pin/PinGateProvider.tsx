import {useCallback, useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../Components';
import {PinGateContext} from '../../context/PinGateContext';
import type {AskForPin} from '../../context/PinGateContext';
import {PinEntry} from './PinEntry';
import {SettingsLockProvider} from './SettingsLockProvider';

interface Question {
  reason: string;
  resolve(given: boolean): void;
}

export const PinGateProvider = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => {
  const {t} = useTranslation();
  const [question, setQuestion] = useState<Question | null>(null);
  const open = useRef<Question | null>(null);

  // One PIN answers one question: a second, from a double tap, is declined.
  const ask = useCallback<AskForPin>(
    async reason =>
      open.current === null &&
      new Promise<boolean>(resolve => {
        open.current = {reason, resolve};
        setQuestion(open.current);
      }),
    [],
  );

  const answer = (given: boolean): void => {
    if (question && question === open.current) {
      open.current = null;
      setQuestion(null);
      question.resolve(given);
    }
  };

  return (
    <PinGateContext value={ask}>
      <SettingsLockProvider>{children}</SettingsLockProvider>
      <Sheet
        visible={question !== null}
        title={t('pin.enter')}
        subtitle={question?.reason}
        onClose={() => answer(false)}>
        <PinEntry onAccepted={() => answer(true)} />
      </Sheet>
    </PinGateContext>
  );
};
