import {useSyncExternalStore} from 'react';
import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import mark from '../../src/assets/mark.svg';
import {Controls} from './panel/Controls';
import {resetPhone} from './panel/phoneData';
import {useAppState} from './panel/useAppState';
import {PaperRoll} from './paper/PaperRoll';
import type {Preview} from './world';
import './fonts.css';
import './desk.css';

const onLaunch = (listener: () => void): (() => void) => {
  addEventListener('farestub', listener);
  return () => removeEventListener('farestub', listener);
};

const Paper = ({services, world}: Preview): ReactNode => (
  <PaperRoll
    printer={world.printer}
    settings={useAppState(services, state => state.ledger.device.printer)}
  />
);

/** The app has a frame of its own, so that its window is the size of a phone's. */
const Desk = (): ReactNode => {
  const preview = useSyncExternalStore(onLaunch, () => window.farestub);
  return (
    <>
      <link rel="icon" href={mark} />
      <div className="phone">
        <iframe name="phone" title="Phone" src="./phone.html" />
      </div>
      <div className="paper">{preview && <Paper {...preview} />}</div>
      <section className="panel" aria-label="Outside world">
        <header>
          <img src={mark} alt="" />
          <h1>Farestub</h1>
          <button type="button" className="quiet" onClick={resetPhone}>
            Reset phone
          </button>
        </header>
        {preview && <Controls {...preview} />}
      </section>
    </>
  );
};

createRoot(document.getElementById('desk') as HTMLElement).render(<Desk />);
