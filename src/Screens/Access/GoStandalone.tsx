import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Currency} from '@farestub/core/model';
import {Button, Loaded, Screen} from '../../Components';
import {useBackButton, useLoader, useServices} from '../../hooks';
import type {Action} from '../../hooks';
import {NewPin} from '../Pin/NewPin';
import {Prompt} from '../Pin/Prompt';
import {RecoveryKey} from '../Pin/RecoveryKey';
import {CurrencyCard} from './CurrencyCard';

const STEPS = ['currency', 'pin', 'key'] as const;

interface Props {
  currency: Currency | null;
  onCurrency(currency: Currency): void;
  finishSetUp: Action<[Currency]>;
  onBack(): void;
}

/** The mode changes at the last tap, so a phone killed on the way starts as it was. */
export const GoStandalone = ({
  currency: chosen,
  onCurrency,
  finishSetUp,
  onBack,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const {pin, session} = useServices();
  const [index, setIndex] = useState(0);
  const [recoveryKey, setRecoveryKey] = useState('');
  const kept = useLoader(session.standaloneCurrency, []);
  const currency = kept.data ?? chosen;
  const step = STEPS[index];
  const back = (): void => (index > 0 ? setIndex(index - 1) : onBack());
  const next = (): void => setIndex(index + 1);
  useBackButton(back);

  const footer =
    step === 'key' && currency ? (
      <Button
        label={t('pin.key.written')}
        busy={finishSetUp.busy}
        onPress={() => finishSetUp.run(currency)}
      />
    ) : (
      <Button
        label={t('common.continue')}
        disabled={!currency}
        onPress={next}
      />
    );

  return (
    <Screen
      title={t('setUp.title')}
      subtitle={t('setUp.step', {step: index + 1, steps: STEPS.length})}
      onBack={back}
      footer={step !== 'pin' && footer}>
      {step === 'currency' && (
        <Loaded loader={kept}>
          {earlier => (
            <>
              <Prompt
                icon="cash-multiple"
                title={t('setUp.currencyTitle')}
                message={t(
                  earlier ? 'setUp.currencyKept' : 'setUp.currencyHint',
                )}
              />
              <CurrencyCard
                currency={currency}
                onChange={earlier ? undefined : onCurrency}
              />
            </>
          )}
        </Loaded>
      )}
      {step === 'pin' && (
        <NewPin
          onChosen={async digits => {
            setRecoveryKey(await pin.setUp(digits));
            next();
          }}
        />
      )}
      {step === 'key' && <RecoveryKey recoveryKey={recoveryKey} />}
    </Screen>
  );
};
