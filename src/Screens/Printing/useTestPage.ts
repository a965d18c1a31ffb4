import {useTranslation} from 'react-i18next';
import type {PrintTemplate} from '@farestub/core/model';
import {useAction, useServices, useToast} from '../../hooks';
import type {Action} from '../../hooks';

export const useTestPage = (): Action<[template?: PrintTemplate]> => {
  const {t} = useTranslation();
  const {printing} = useServices();
  const toast = useToast();
  return useAction(async (template?: PrintTemplate) => {
    await printing.printTestPage(template);
    toast(t('printer.testPageSent'), 'success');
  });
};
