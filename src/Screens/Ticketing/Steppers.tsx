import {memo} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PaidType} from '@farestub/core/fares';
import {useAppDispatch, useAppNavigation, useAppSelector} from '../../hooks';
import {
  passRemoved,
  quantityStepped,
  saleCleared,
  saleEntered,
  selectHalfEntered,
} from '../../redux/saleSlice';
import {StackedButton} from './StackedButton';
import {Stepper} from './Stepper';

/** The steppers stand two across, and the pass has one too. */
export const hasSpareCell = (types: PaidType[]): boolean =>
  types.length % 2 === 0;

interface Props {
  types: PaidType[];
  onType(focused: PaidType): void;
}

export const Steppers = memo(({types, onType}: Props): ReactNode => (
  <View style={styles.grid}>
    {types.map(
      type =>
        type !== 'luggage' && (
          <PaidStepper key={type} type={type} onType={onType} />
        ),
    )}
    <PassStepper />
    {types.includes('luggage') && (
      <PaidStepper type="luggage" onType={onType} />
    )}
    {hasSpareCell(types) && <Tools onType={onType} />}
  </View>
));

const PaidStepper = ({
  type,
  onType,
}: Pick<Props, 'onType'> & {type: PaidType}): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Stepper
      kind={t(`ticketTypes.${type}`)}
      count={useAppSelector(state => state.sale.quantities[type] ?? 0)}
      onStep={by => dispatch(quantityStepped({type, by}))}
      onOnly={() =>
        dispatch(saleEntered({quantities: {[type]: 1}, passes: []}))
      }
      onLongPress={() => onType(type)}
    />
  );
};

const PassStepper = (): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {navigate} = useAppNavigation();
  return (
    <Stepper
      kind={t('paymentMethods.pass')}
      count={useAppSelector(state => state.sale.passes.length)}
      onStep={by =>
        by > 0
          ? navigate('PassCheck', {only: false})
          : dispatch(passRemoved(-1))
      }
      onOnly={() => navigate('PassCheck', {only: true})}
    />
  );
};

const Tools = ({onType}: Pick<Props, 'onType'>): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.tools}>
      <StackedButton
        icon="dialpad"
        label={t('ticketing.quantities.short')}
        aria-label={t('ticketing.quantities.open')}
        onPress={() => onType('adult')}
        style={styles.tool}
      />
      <StackedButton
        icon="backspace-outline"
        label={t('ticketing.quantities.clear')}
        disabled={!useAppSelector(selectHalfEntered)}
        onPress={() => dispatch(saleCleared())}
        style={styles.tool}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 4},
  tools: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    justifyContent: 'center',
  },
  tool: {flex: 1},
});
