import {useTranslation} from 'react-i18next';
import {useAction, useAppDispatch, usePinGate, useServices} from '../../hooks';
import type {Action} from '../../hooks';
import {saleEntered} from '../../redux/saleSlice';
import type {JourneyStop} from './journey';

type Stop = Pick<JourneyStop, 'order' | 'name'>;

export const useMoveBack = (): Action<[Stop]> => {
  const {t} = useTranslation();
  const {trips} = useServices();
  const dispatch = useAppDispatch();
  const askForPin = usePinGate();
  return useAction(async ({order, name}: Stop) => {
    if (await askForPin(t('ticketing.stage.pinReason', {name}))) {
      await trips.moveBackTo(order);
      dispatch(saleEntered({fromOrder: null, toOrder: null}));
    }
  });
};
