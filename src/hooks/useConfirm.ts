import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmContext} from '../context/ConfirmContext';
import type {Confirm} from '../context/ConfirmContext';
import {useProvided} from './useProvided';

export const useConfirm = (): Confirm => useProvided(ConfirmContext);

export const useConfirmDiscard = (): (() => Promise<boolean>) => {
  const confirm = useConfirm();
  const {t} = useTranslation();
  return useCallback(
    () =>
      confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        destructive: true,
        icon: 'pencil-off-outline',
      }),
    [confirm, t],
  );
};
