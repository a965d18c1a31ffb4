import {useDeferredValue, useState, useSyncExternalStore} from 'react';
import type {ReactElement} from 'react';
import type {PrinterSettings} from '@farestub/core/model';
import type {PrinterStandIn} from '../../standins/printer';
import {printoutOffsets} from '../../standins/printerPaper';
import {PrintoutView} from './PrintoutView';
import './paperRoll.css';

interface Props {
  printer: PrinterStandIn;
  settings: PrinterSettings | null;
}

const PRINTOUTS_SHOWN = 12;

/** What the printer received, newest on top. */
export const PaperRoll = ({printer, settings}: Props): ReactElement => {
  const [hex, setHex] = useState(false);
  // Deferred, so that drawing paper never holds up the app that shares this thread.
  const bytes = useDeferredValue(
    useSyncExternalStore(printer.subscribe, printer.received),
  );
  const mode = useSyncExternalStore(printer.subscribe, printer.mode);
  const offsets = printoutOffsets(bytes, PRINTOUTS_SHOWN);

  return (
    <section className="roll" aria-label="Paper roll">
      <header className="roll-printer">
        <span className={`roll-lamp roll-lamp-${mode}`} />
        <span className="roll-name">
          {settings ? `${settings.widthMm} mm` : 'Not paired'}
        </span>
        <button type="button" aria-pressed={!hex} onClick={() => setHex(false)}>
          Paper
        </button>
        <button type="button" aria-pressed={hex} onClick={() => setHex(true)}>
          Hex
        </button>
        <button
          type="button"
          disabled={bytes.length === 0}
          onClick={printer.clear}>
          Tear off
        </button>
      </header>
      <div className="roll-paper" tabIndex={0}>
        {offsets
          .map((offset, index) => (
            <PrintoutView
              key={offset}
              bytes={bytes.subarray(offset, offsets[index + 1])}
              settings={settings}
              hex={hex}
            />
          ))
          .reverse()}
        {bytes.length === 0 && (
          <p className="roll-note">What the printer receives comes out here.</p>
        )}
        {Boolean(offsets[0]) && (
          <p className="roll-note">
            Only the last {PRINTOUTS_SHOWN} are drawn.
          </p>
        )}
      </div>
    </section>
  );
};
