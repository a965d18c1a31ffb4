import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Currency} from '@farestub/core/model';
import {wholeUnit} from '@farestub/core/money';
import {SettingsRow} from '../../../Components';
import {
  useAction,
  useAppSelector,
  useConfirm,
  useFormat,
  useServices,
} from '../../../hooks';
import {CurrencySheet} from '../../Access/CurrencySheet';

export const CurrencyRow = (): ReactNode => {
  const {t} = useTranslation();
  const {editing} = useServices();
  const {money} = useFormat();
  const confirm = useConfirm();
  const {routeCount, settings} = useAppSelector(state => state.catalog);
  const [open, setOpen] = useState(false);
  const held = settings.currency;

  const choose = useAction(
    async (currency: Currency) => {
      const sample = 10 * wholeUnit(held);
      const relabelsFares =
        routeCount > 0 &&
        currency.code !== held.code &&
        currency.decimals === held.decimals;
      const sure =
        !relabelsFares ||
        (await confirm({
          title: t('settings.currency.ask', {code: currency.code}),
          message: t('settings.currency.advice', {
            from: money(sample, held),
            to: money(sample, currency),
          }),
          confirmLabel: t('settings.currency.change'),
          icon: 'cash-sync',
        }));
      if (sure) {
        await editing.saveSettings({currency});
      }
    },
    message =>
      void confirm({
        title: t('settings.currency.refused'),
        message,
        cancelLabel: null,
        icon: 'cash-remove',
      }),
  );

  return (
    <>
      <SettingsRow
        icon="cash-multiple"
        label={t('settings.currency.title')}
        value={held.code}
        onPress={() => setOpen(true)}
      />
      <CurrencySheet
        visible={open}
        selected={held.code}
        onChoose={choose.run}
        onClose={() => setOpen(false)}
      />
    </>
  );
};
