import {useAppSelector} from '../../hooks';
import type {Journey} from './journey';

export const useBoardingOrder = ({trip}: Journey): number =>
  useAppSelector(state => state.sale.fromOrder ?? trip.currentStageOrder);
