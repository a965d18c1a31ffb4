import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Currency} from '@farestub/core/model';
import {currencyOf} from '@farestub/core/money';
import {sortNaturally} from '@farestub/core/text';
import {Icon, ListRow, Sheet} from '../../Components';
import {SearchList, codeAndName} from '../Settings/SearchList';
import {listLocalizedCurrencies} from './localizedCurrencies';

interface Props {
  visible: boolean;
  /** An ISO 4217 code. It is listed first. */
  selected: string | undefined;
  onChoose(currency: Currency): void;
  /** Called on dismissal, and before `onChoose`. */
  onClose(): void;
}

export const CurrencySheet = (props: Props): ReactNode => {
  const {t} = useTranslation();
  const {visible, onClose} = props;
  return (
    <Sheet tall visible={visible} title={t('setUp.currency')} onClose={onClose}>
      <CurrencyList {...props} />
    </Sheet>
  );
};

const CurrencyList = ({selected, onChoose, onClose}: Props): ReactNode => {
  const {t} = useTranslation();
  const currencies = useMemo(
    () =>
      sortNaturally(listLocalizedCurrencies(t), ({code, name}) =>
        code === selected ? '' : name,
      ),
    [selected, t],
  );
  return (
    <SearchList
      items={currencies}
      searchLabel={t('setUp.searchCurrencies')}
      textOf={codeAndName}
      keyOf={({code}) => code}>
      {({code, name}) => (
        <ListRow
          title={name}
          value={code}
          chevron={false}
          leading={
            <Icon
              name={code === selected ? 'radiobox-marked' : 'radiobox-blank'}
              color={code === selected ? 'primary' : 'fieldBorder'}
            />
          }
          onPress={() => {
            onClose();
            onChoose(currencyOf(code));
          }}
        />
      )}
    </SearchList>
  );
};
