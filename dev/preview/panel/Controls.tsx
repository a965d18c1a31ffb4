import {useState} from 'react';
import type {ReactNode} from 'react';
import {selectTrip} from '../../../src/redux/ledgerSlice';
import type {Preview} from '../world';
import {GpsControls} from './GpsControls';
import {Switch, WorldSwitch} from './Switch';
import {loadSampleNetwork} from './phoneData';
import {useAppState} from './useAppState';
import {useWallet} from './useWallet';

export const Controls = (preview: Preview): ReactNode => {
  const {services, world} = preview;
  const linked = useAppState(
    services,
    state => state.ledger.device.mode === 'linked',
  );
  const tripId = useAppState(services, state => selectTrip(state)?.id);
  const [wallet, setWalletMode] = useWallet(linked);
  return (
    <>
      <SampleNetwork {...preview} linked={linked} />
      <WorldSwitch
        world={world}
        name="printer"
        title="Printer"
        modes={{on: 'On', off: 'Off', hanging: 'Hanging', denied: 'Denied'}}
      />
      <WorldSwitch
        world={world}
        name="network"
        title="Network"
        modes={{on: 'On', off: 'Off', hanging: 'Hanging'}}
      />
      <WorldSwitch
        world={world}
        name="gps"
        title="GPS"
        modes={{on: 'On', off: 'Off', denied: 'Denied'}}>
        {/* Remounting cancels a drive, whose fixes would advance the next trip. */}
        <GpsControls key={tripId} {...preview} />
      </WorldSwitch>
      <WorldSwitch
        world={world}
        name="camera"
        title="Camera"
        modes={{on: 'On', none: 'None', denied: 'Denied'}}>
        <CodeToShow {...preview} sample={wallet?.sampleBooking?.qrText ?? ''} />
      </WorldSwitch>
      <Switch
        title="Passenger’s wallet"
        modes={{confirm: 'Pays', timeout: 'Never pays', late: 'Pays late'}}
        mode={wallet?.mode ?? 'confirm'}
        onChange={setWalletMode}>
        <output>
          {!wallet && 'It needs a linked phone, and the API running.'}
        </output>
      </Switch>
    </>
  );
};

const SampleNetwork = ({
  services,
  linked,
}: Preview & {linked: boolean}): ReactNode => {
  const [outcome, setOutcome] = useState('');
  const load = (): Promise<void> =>
    loadSampleNetwork(services).then(
      () => setOutcome('Loaded. Pass M-1001 is good; M-1002 has expired.'),
      (error: unknown) => setOutcome(String(error)),
    );
  return (
    <fieldset>
      <button type="button" className="main" disabled={linked} onClick={load}>
        Load sample network
      </button>
      <output>
        {linked ? 'A linked phone has its operator’s routes.' : outcome}
      </output>
    </fieldset>
  );
};

const CodeToShow = ({world, sample}: Preview & {sample: string}): ReactNode => {
  const [text = sample, setText] = useState<string>();
  return (
    <form className="line" action={() => world.camera.showCode(text)}>
      <input
        aria-label="QR text"
        placeholder="A QR code’s text"
        maxLength={900}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <button disabled={!text}>Show code</button>
    </form>
  );
};
