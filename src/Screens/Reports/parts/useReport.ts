import type {DependencyList} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector, useLoader} from '../../../hooks';
import type {Loader} from '../../../hooks';

/** Loads again at each commit, and with the language, since a report arrives already worded. */
export const useReport = <Data>(
  load: () => Promise<Data>,
  deps: DependencyList,
  preloaded?: Data,
): Loader<Data> => {
  const {i18n} = useTranslation();
  const seq = useAppSelector(state => state.ledger.seq);
  return useLoader(load, [seq, i18n.language, ...deps], preloaded);
};
