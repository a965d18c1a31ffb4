import {useTranslation} from 'react-i18next';
import {useAction, useConfirm, useToast} from '../../hooks';
import type {Action} from '../../hooks';

/** Asks first, and keeps the reason for a refusal on screen until it has been read. */
export const useDeletion = (
  name: string,
  consequence: string,
  remove: () => Promise<void>,
): Action<[]> => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  return useAction(
    async () => {
      const sure = await confirm({
        title: t('settings.deletion.ask', {name}),
        message: consequence,
        confirmLabel: t('common.delete'),
        destructive: true,
        icon: 'trash-can-outline',
      });
      if (sure) {
        await remove();
        toast(t('settings.deletion.done'), 'success');
      }
    },
    message =>
      void confirm({
        title: t('settings.deletion.refused'),
        message,
        cancelLabel: null,
        icon: 'delete-off-outline',
      }),
  );
};
