import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReportSheet} from '@farestub/core/reports';
import type {PeriodKind} from '@farestub/core/time';
import {Button} from '../../../Components';
import type {ButtonProps} from '../../../Components';
import {useAction, useServices, useToast} from '../../../hooks';

type Printable = {sheet: ReportSheet} | null;

interface Props extends Pick<ButtonProps, 'variant' | 'compact'> {
  kind: PeriodKind | 'trip' | 'check' | 'cashUp';
  report(): Printable | Promise<Printable>;
}

/** A compact one leaves the verb to its icon. */
export const PrintButton = ({kind, report, ...look}: Props): ReactNode => {
  const {t} = useTranslation();
  const {reports} = useServices();
  const toast = useToast();
  const print = useAction(async () => {
    const printable = await report();
    if (printable) {
      await reports.print(printable);
      toast(t('reports.sent'), 'success');
    }
  });
  const label = t(`reports.print.${kind}`);
  return (
    <Button
      {...look}
      icon="printer-outline"
      label={look.compact ? t(`sheet.titles.${kind}`) : label}
      aria-label={label}
      busy={print.busy}
      onPress={print.run}
    />
  );
};
