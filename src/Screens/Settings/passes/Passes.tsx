import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Pass} from '@farestub/core/model';
import {standingOf} from '@farestub/core/passes';
import {codeKey, sortNaturally} from '@farestub/core/text';
import {
  Badge,
  Button,
  EmptyState,
  ListRow,
  Loaded,
  Screen,
} from '../../../Components';
import {
  useAppSelector,
  useFormat,
  useLoader,
  useServices,
} from '../../../hooks';
import type {ScreenProps} from '../../../Navigations/types';
import {SearchList, idOf} from '../SearchList';

const textOf = ({number, holderNote}: Pass): string =>
  `${number} ${codeKey(number)} ${holderNote}`;

export const Passes = ({navigation}: ScreenProps<'Passes'>): ReactNode => {
  const {t} = useTranslation();
  const {catalog} = useServices();
  const stamps = useAppSelector(state => state.catalog.passStamps);
  const loader = useLoader(
    async () => sortNaturally(await catalog.passes(), ({number}) => number),
    [stamps],
  );

  return (
    <Screen
      title={t('passes.title')}
      scroll={false}
      footer={
        <Button
          label={t('passes.add')}
          icon="plus"
          onPress={() => navigation.navigate('PassEditor', {})}
        />
      }>
      <Loaded loader={loader}>
        {passes =>
          passes.length === 0 ? (
            <EmptyState
              icon="card-account-details-outline"
              title={t('passes.none')}
              message={t('passes.noneAdvice')}
            />
          ) : (
            <SearchList
              items={passes}
              searchLabel={t('passes.search')}
              textOf={textOf}
              keyOf={idOf}>
              {pass => (
                <PassRow
                  pass={pass}
                  onPress={() => navigation.navigate('PassEditor', {pass})}
                />
              )}
            </SearchList>
          )
        }
      </Loaded>
    </Screen>
  );
};

const PassRow = ({pass, onPress}: {pass: Pass; onPress(): void}): ReactNode => {
  const {t} = useTranslation();
  const {day} = useFormat();
  const validityStatus = standingOf(pass, useServices().ledger.latestDay());
  const isExpired = validityStatus === 'expired';
  const term =
    validityStatus === 'notYetValid'
      ? t('passes.starts', {day: day(pass.validFrom)})
      : t('passes.ends', {day: day(pass.validTo)});
  return (
    <ListRow
      icon={
        pass.kind === 'monthly' ? 'calendar-month-outline' : 'school-outline'
      }
      tone={isExpired ? 'neutral' : 'primary'}
      title={pass.number}
      subtitle={[term, pass.holderNote].filter(Boolean).join('\n')}
      trailing={
        isExpired && <Badge tone="danger" label={t('passes.expired')} />
      }
      onPress={onPress}
    />
  );
};
