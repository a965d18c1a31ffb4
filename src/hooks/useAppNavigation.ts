import {useNavigation} from '@react-navigation/native';
import type {AppNavigation} from '../Navigations/types';

export const useAppNavigation = (): AppNavigation =>
  useNavigation<AppNavigation>();
