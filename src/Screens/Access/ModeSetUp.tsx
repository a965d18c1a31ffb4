import {useState} from 'react';
import type {ComponentType, ReactNode} from 'react';
import type {Currency, Device} from '@farestub/core/model';
import {currencyOf, listCurrencies} from '@farestub/core/money';
import {useAction, useServices} from '../../hooks';
import {GoStandalone} from './GoStandalone';
import {LinkOperator} from './LinkOperator';
import {useCredentialsForm} from './useCredentialsForm';

export type Mode = NonNullable<Device['mode']>;

export interface ChooserProps {
  onChoose(mode: Mode): void;
}

interface Props {
  Chooser: ComponentType<ChooserProps>;
  onModeChanged?(mode: Mode): void;
}

const suggestCurrency = (regional: string | null): Currency | null => {
  const known = listCurrencies().find(({code}) => code === regional);
  return known ? currencyOf(known.code) : null;
};

/** A choice of mode, then its steps. What was entered is held here, so going back loses none of it. */
export const ModeSetUp = ({Chooser, onModeChanged}: Props): ReactNode => {
  const {session, ports} = useServices();
  const [mode, setMode] = useState<Mode | null>(null);
  const [currency, setCurrency] = useState(() =>
    suggestCurrency(ports.locale.currencyCode()),
  );
  const form = useCredentialsForm(async (credentials, apiUrl) => {
    await session.link(apiUrl, credentials);
    onModeChanged?.('linked');
  });
  const finishStandaloneSetUp = useAction(
    async (selectedCurrency: Currency) => {
      await session.goStandalone(selectedCurrency);
      onModeChanged?.('standalone');
    },
  );
  const back = (): void => setMode(null);

  if (mode === null) {
    return <Chooser onChoose={setMode} />;
  }
  return mode === 'linked' ? (
    <LinkOperator form={form} onBack={back} />
  ) : (
    <GoStandalone
      currency={currency}
      onCurrency={setCurrency}
      finishSetUp={finishStandaloneSetUp}
      onBack={back}
    />
  );
};
