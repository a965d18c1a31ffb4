import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Expense} from '@farestub/core/model';
import {netOf, routeLabel} from '@farestub/core/reports';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  KeyValue,
  ListRow,
  Loaded,
  Screen,
  Skeleton,
} from '../../Components';
import {SPACE} from '../../constant';
import {
  useAppNavigation,
  useAppSelector,
  useFormat,
  useLoader,
  useServices,
} from '../../hooks';
import {useBehindPin} from '../../hooks/useBehindPin';
import {useListFromTop} from '../../hooks/useListFromTop';
import {selectSettings} from '../../redux/catalogSlice';
import {selectDevice, selectOpenTrip} from '../../redux/ledgerSlice';
import type {OpenTrip} from '../../service/ledger/view';
import {NoTrip} from '../Reports/NoTrip';
import {ExpenseSheet} from './ExpenseSheet';

export const Expenses = (): ReactNode => {
  const {t} = useTranslation();
  const open = useAppSelector(selectOpenTrip);
  return open ? (
    <OfTrip key={open.trip.id} {...open} />
  ) : (
    <Screen title={t('tabs.Expenses')}>
      <NoTrip message={t('expenses.noTripAdvice')} />
    </Screen>
  );
};

const OfTrip = ({trip, book}: OpenTrip): ReactNode => {
  const {t} = useTranslation();
  const {expenses} = useServices();
  const {navigate} = useAppNavigation();
  const format = useFormat();
  const hasTypes = useAppSelector(selectSettings).expenseTypes.length > 0;
  const [editing, setEditing] = useState<{expense?: Expense} | null>(null);
  const loader = useLoader(() => expenses.list(trip.id), [book]);
  const list = useListFromTop<Expense>(loader.data?.[0]?.id);
  const makeTypes = useBehindPin(t('expenses.makeTypesReason'), () =>
    navigate('ExpenseTypes'),
  );
  const {totals} = book.figures;
  const money = (amount: number): string => format.money(amount, trip.currency);

  return (
    <Screen
      title={t('tabs.Expenses')}
      subtitle={routeLabel(trip)}
      scroll={false}
      footer={
        hasTypes ? (
          <Button
            icon="plus"
            label={t('expenses.add')}
            onPress={() => setEditing({})}
          />
        ) : (
          <Button
            icon="shield-key-outline"
            label={t('expenses.makeTypes')}
            onPress={makeTypes}
          />
        )
      }>
      <Loaded loader={loader} skeleton={<Skeleton card={150} rows={2} />}>
        {items =>
          items.length === 0 ? (
            <NoExpenses hasTypes={hasTypes} />
          ) : (
            <FlashList
              {...list}
              data={items}
              keyExtractor={expense => expense.id}
              ItemSeparatorComponent={Divider}
              ListHeaderComponent={
                <Card
                  label={t('expenses.total')}
                  amount={money(totals.expenses)}
                  style={styles.total}>
                  <Divider />
                  <KeyValue
                    label={t('sheet.sales')}
                    value={money(totals.sales.amount)}
                  />
                  <KeyValue
                    label={t('sheet.net')}
                    value={money(netOf(totals))}
                  />
                </Card>
              }
              renderItem={({item: expense}) => (
                <ListRow
                  icon="receipt-text-outline"
                  tone="warning"
                  title={expense.typeName}
                  subtitle={[format.time(expense.createdAt), expense.note]
                    .filter(Boolean)
                    .join(' · ')}
                  value={money(expense.amount)}
                  onPress={() => setEditing({expense})}
                />
              )}
            />
          )
        }
      </Loaded>
      {editing && (
        <ExpenseSheet
          {...editing}
          currency={trip.currency}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
};

const NoExpenses = ({hasTypes}: {hasTypes: boolean}): ReactNode => {
  const {t} = useTranslation();
  const linked = useAppSelector(selectDevice).mode === 'linked';
  return hasTypes ? (
    <EmptyState
      icon="receipt-text-outline"
      title={t('expenses.none')}
      message={t('expenses.noneAdvice')}
    />
  ) : (
    <EmptyState
      icon="tag-outline"
      title={t('expenses.noTypes')}
      message={t(
        linked ? 'expenses.noTypesLinkedAdvice' : 'expenses.noTypesAdvice',
      )}
    />
  );
};

const styles = StyleSheet.create({total: {marginBottom: SPACE.small}});
