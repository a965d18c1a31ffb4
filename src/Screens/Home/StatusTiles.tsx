import {memo} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../Components';
import type {Tone} from '../../constant';
import {
  useAction,
  useAppNavigation,
  useAppSelector,
  useServices,
} from '../../hooks';
import {selectTrip} from '../../redux/ledgerSlice';
import {
  selectAwaitingPrint,
  selectPairedPrinter,
  selectPrinterFault,
  selectPrinterStatus,
  selectShowPrinterBanner,
} from '../../redux/printerSlice';
import type {PrinterStatus} from '../../redux/printerSlice';
import {selectSyncStanding} from '../../redux/syncSlice';
import {SYNC_LOOKS} from '../Access/syncLooks';
import {useOpenDeviceMode} from '../Access/useOpenDeviceMode';
import {StatusTile} from './StatusTile';
import {useCounted} from './useCounted';
import {usePairPrinter} from './usePairPrinter';

const PRINTER_TONES: Partial<Record<PrinterStatus, Tone>> = {
  none: 'neutral',
  connecting: 'primary',
  printing: 'success',
  ready: 'success',
};

export const StatusTiles = memo((): ReactNode => (
  <>
    <Row equal>
      <PrinterTile />
      <SyncTile />
    </Row>
    <Row equal>
      <ModeTile />
      <ConfigTile />
    </Row>
  </>
));

const PrinterTile = (): ReactNode => {
  const {t} = useTranslation();
  const {printing} = useServices();
  const navigation = useAppNavigation();
  const counted = useCounted();
  const printer = useAppSelector(selectPairedPrinter);
  const status = useAppSelector(selectPrinterStatus);
  const fault = useAppSelector(selectPrinterFault);
  const queued = useAppSelector(state =>
    selectShowPrinterBanner(state) ? selectAwaitingPrint(state) : 0,
  );
  const pair = usePairPrinter();
  const reconnect = useAction(printing.reconnect);
  const attend =
    fault === 'offline' && queued === 0
      ? reconnect.run
      : () => navigation.navigate('ReprintQueue');
  const hint =
    fault === 'offline'
      ? t('home.tapToReconnect')
      : (printer?.name ?? t('home.tapToPair'));

  return (
    <StatusTile
      icon={printer && !fault ? 'printer-outline' : 'printer-off-outline'}
      tone={PRINTER_TONES[status] ?? 'warning'}
      label={t('printer.title')}
      value={t(`printer.status.${status}`)}
      note={queued > 0 ? t('home.toReprint', counted(queued)) : hint}
      onPress={printer ? attend : pair}
    />
  );
};

const SyncTile = (): ReactNode => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const counted = useCounted();
  const standing = useAppSelector(selectSyncStanding);
  const waiting = useAppSelector(state => state.ledger.awaitingSync);
  const refused = useAppSelector(state => state.ledger.refused);
  const counts = [
    refused > 0 && t('home.refused', counted(refused)),
    waiting > 0 && t('home.waiting', counted(waiting)),
  ].filter(Boolean);

  return (
    <StatusTile
      {...SYNC_LOOKS[standing]}
      label={t('sync.title')}
      value={t(`sync.standings.${standing}.short`)}
      note={
        counts.join(' · ') ||
        t(standing === 'off' ? 'home.staysHere' : 'home.nothingWaiting')
      }
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
};

const ModeTile = (): ReactNode => {
  const {t} = useTranslation();
  const linked = useAppSelector(state => state.ledger.device.mode === 'linked');
  const operator = useAppSelector(state => state.catalog.operator);
  return (
    <StatusTile
      icon={linked ? 'link-variant' : 'cellphone'}
      tone="primary"
      label={t('deviceMode.title')}
      value={t(linked ? 'modes.linked' : 'modes.standalone')}
      note={linked ? operator?.name : t('home.noOperator')}
      onPress={useOpenDeviceMode()}
    />
  );
};

const ConfigTile = (): ReactNode => {
  const {t} = useTranslation();
  const counted = useCounted();
  const linked = useAppSelector(state => state.ledger.device.mode === 'linked');
  const {
    configVersion: version,
    locallyEdited,
    routeCount,
  } = useAppSelector(state => state.catalog);
  const deferred = useAppSelector(
    state => (selectTrip(state)?.configVersion ?? version) < version,
  );
  const unversioned = t(linked ? 'home.config.missing' : 'home.config.local');

  return (
    <StatusTile
      icon={deferred ? 'update' : 'tune-variant'}
      tone={linked && version === 0 ? 'warning' : 'primary'}
      label={t('home.config.label')}
      value={version > 0 ? t('home.config.version', {version}) : unversioned}
      note={
        (deferred && t('home.config.afterTrip')) ||
        (linked && locallyEdited && t('home.config.edited')) ||
        t('home.config.routes', counted(routeCount))
      }
    />
  );
};
