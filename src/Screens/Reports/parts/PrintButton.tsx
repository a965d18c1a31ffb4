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
  /** Replaces the visible label. The accessible name is unchanged. */
  shortLabel?: string;
}

export const PrintButton = ({
  kind,
  report,
  shortLabel,
  ...buttonProps
}: Props): ReactNode => {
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
      {...buttonProps}
      icon="printer-outline"
      label={shortLabel ?? label}
      aria-label={label}
      busy={print.busy}
      onPress={print.run}
    />
  );
};
