import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Currency} from '@farestub/core/model';
import {currencyOf, listCurrencies} from '@farestub/core/money';
import type {NamedCurrency} from '@farestub/core/money';
import {createSearch, sortNaturally} from '@farestub/core/text';
import {
  Divider,
  EmptyState,
  Icon,
  ListRow,
  SearchField,
  Sheet,
} from '../../Components';
import {useListFromTop} from '../../hooks/useListFromTop';

interface ListProps {
  /** An ISO 4217 code. */
  selected: string | undefined;
  onChoose(currency: Currency): void;
}

interface Props extends ListProps {
  visible: boolean;
  /** Also follows a choice. */
  onClose(): void;
}

export const CurrencySheet = ({
  visible,
  selected,
  onChoose,
  onClose,
}: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    <Sheet tall visible={visible} title={t('setUp.currency')} onClose={onClose}>
      <CurrencyList
        selected={selected}
        onChoose={currency => {
          onClose();
          onChoose(currency);
        }}
      />
    </Sheet>
  );
};

const CurrencyList = ({selected, onChoose}: ListProps): ReactNode => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const search = useMemo(
    () =>
      createSearch(
        sortNaturally(listCurrencies(), ({code, name}) =>
          code === selected ? '' : name,
        ),
        ({code, name}) => `${code} ${name}`,
      ),
    [selected],
  );
  return (
    <>
      <SearchField
        label={t('setUp.searchCurrencies')}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        {...useListFromTop<NamedCurrency>(query)}
        data={search(query)}
        keyExtractor={({code}) => code}
        renderItem={({item: {code, name}}) => (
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
            onPress={() => onChoose(currencyOf(code))}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('setUp.noCurrency')}
            message={t('setUp.noCurrencyAdvice')}
          />
        }
      />
    </>
  );
};
