import {useEffect, useState} from 'react';

type WalletMode = 'confirm' | 'timeout' | 'late';

interface WalletState {
  mode: WalletMode;
  sampleBooking: {qrText: string} | null;
}

const ask = (init?: RequestInit): Promise<WalletState | null> =>
  fetch('/api/dev/wallet', init)
    .then(answer => (answer.ok ? answer.json() : null))
    .catch(() => null);

/** The dev server's passenger wallet. `null` while the phone is not linked, or the server is away. */
export const useWallet = (
  linked: boolean,
): [WalletState | null, (mode: WalletMode) => Promise<void>] => {
  const [state, setState] = useState<WalletState | null>(null);
  useEffect(() => {
    if (linked) {
      void ask().then(setState);
    }
  }, [linked]);

  const setMode = async (mode: WalletMode): Promise<void> => {
    await ask({
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({mode}),
    });
    setState(await ask());
  };
  return [state, setMode];
};
