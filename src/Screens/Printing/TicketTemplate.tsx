import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {printTemplateSchema} from '@farestub/core/model';
import {COMMONEST_PRINTER} from '@farestub/core/printing';
import {Button, FormInput, Screen, Section} from '../../Components';
import {
  useAppForm,
  useAppSelector,
  useLeaveGuard,
  useServices,
  useToast,
} from '../../hooks';
import {selectSettings} from '../../redux/catalogSlice';
import {selectPairedPrinter} from '../../redux/printerSlice';
import {CutterField} from './CutterField';
import {SlipPreview} from './SlipPreview';
import {useTestPage} from './useTestPage';

export const TicketTemplate = (): ReactNode => {
  const {t} = useTranslation();
  const {editing} = useServices();
  const toast = useToast();
  const printer = useAppSelector(selectPairedPrinter) ?? COMMONEST_PRINTER;
  const testPage = useTestPage();
  const form = useAppForm({
    schema: printTemplateSchema,
    defaultValues: useAppSelector(selectSettings).template,
    onSubmit: async template => {
      await editing.saveSettings({template});
      toast(t('common.saved'), 'success');
    },
  });
  const {control} = form;
  useLeaveGuard(form.dirty, form);

  return (
    <Screen
      title={t('ticketTemplate.title')}
      footer={
        <Button
          label={t('common.save')}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      {(['header', 'footer'] as const).map(name => (
        <FormInput
          key={name}
          control={control}
          name={name}
          multiline
          label={t(`ticketTemplate.${name}`)}
          placeholder={t(`ticketTemplate.${name}Placeholder`)}
        />
      ))}
      <CutterField control={control} printer={printer} />
      <Section
        title={t('ticketTemplate.preview')}
        action={{
          label: t('printer.printTestPage'),
          icon: 'printer-outline',
          busy: testPage.busy,
          onPress: form.handleSubmit(template => testPage.run(template)),
        }}>
        <SlipPreview control={control} printer={printer} />
      </Section>
    </Screen>
  );
};
