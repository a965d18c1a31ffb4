import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {COMMONEST_PRINTER} from '@farestub/core/printing';
import {Banner, Button, SettingsGroup} from '../../Components';
import {useAction, useAppSelector, useConfirm, useServices} from '../../hooks';
import {
  selectAwaitingPrint,
  selectPairedPrinter,
  selectPrinterFault,
} from '../../redux/printerSlice';
import type {FoundPrinter} from '../../service/ports';
import type {ScanResult} from '../../service/printing/link';
import {AccessProblem} from './AccessProblem';
import {RadioRow} from './RadioRow';

type Candidate = Pick<FoundPrinter, 'address' | 'name'>;

export const PrinterChoice = (): ReactNode => {
  const {t} = useTranslation();
  const {printing} = useServices();
  const confirm = useConfirm();
  const paired = useAppSelector(selectPairedPrinter);
  const fault = useAppSelector(selectPrinterFault);
  const count = useAppSelector(selectAwaitingPrint);
  const [result, setResult] = useState<ScanResult | null>(null);

  const scan = useAction(async () => {
    setResult(null);
    setResult(await printing.scan());
  });
  const pair = useAction(({address, name}: Candidate) =>
    printing.pair({...COMMONEST_PRINTER, ...paired, address, name}),
  );
  const forget = useAction(async () => {
    const agreed =
      count === 0 ||
      (await confirm({
        title: t('printer.forget.title'),
        message: t('printer.forget.message', {count}),
        confirmLabel: t('printer.forget.confirm'),
        icon: 'printer-off-outline',
      }));
    if (agreed) {
      await printing.forget();
    }
  });

  const found = result?.access === 'ready' ? result.printers : [];
  // A scan can list one printer twice: as paired, and as found.
  const candidates = new Map<string, Candidate>(
    [...found, ...(paired ? [paired] : [])].map(each => [each.address, each]),
  );

  return (
    <>
      <SettingsGroup title={t('printer.choose')}>
        {[...candidates.values()].map(candidate => (
          <RadioRow
            key={candidate.address}
            icon="printer-outline"
            label={candidate.name}
            hint={candidate.address}
            selected={candidate.address === paired?.address}
            onPress={() => pair.run(candidate)}
          />
        ))}
        <RadioRow
          icon="printer-off-outline"
          label={t('printer.status.none')}
          hint={t('printer.noneHint')}
          selected={paired === null}
          onPress={forget.run}
        />
      </SettingsGroup>
      {result?.access === 'ready' && found.length === 0 && (
        <Banner
          title={t('printer.noneFound')}
          message={t('printer.noneFoundAdvice')}
        />
      )}
      {result && result.access !== 'ready' && result.access !== fault && (
        <AccessProblem access={result.access} />
      )}
      <Button
        variant={paired ? 'outline' : 'primary'}
        compact={paired !== null}
        icon="bluetooth"
        label={t(scan.busy ? 'printer.scanning' : 'printer.scan')}
        busy={scan.busy}
        onPress={scan.run}
      />
    </>
  );
};
