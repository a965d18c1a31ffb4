import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import type {NavigationState} from '@react-navigation/native';
import {useContext, useEffect, useMemo, useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsLockContext} from '../../context/SettingsLockContext';
import type {SettingsLock} from '../../context/SettingsLockContext';
import {useAbsence} from '../../hooks/useAbsence';
import {FullScreen} from './FullScreen';
import {PinEntry} from './PinEntry';
import {Prompt} from './Prompt';

const MOMENT_MS = 10_000;
const ERRAND_MS = 10 * 60_000;

/** The screens that only the PIN opens, from Settings or from anywhere else. */
const GUARDED = new Set([
  'AuditTrail',
  'Backup',
  'DeviceMode',
  'ExpenseTypes',
  'ExportSales',
  'FareRules',
  'Groups',
  'ImportRoutes',
  'PassEditor',
  'Passes',
  'PrinterSettings',
  'RouteEditor',
  'Routes',
  'TicketTemplate',
]);

const isOnSettingsTab = (stack?: NavigationState): boolean => {
  const tabs = stack?.routes[0]?.state;
  return tabs?.routes[tabs.index ?? 0]?.name === 'Settings';
};

/** How many screens must go for no guarded one to be left. */
const guardedDepth = (stack?: NavigationState): number => {
  const routes = stack?.routes ?? [];
  const first = routes.findIndex(({name}) => GUARDED.has(name));
  return first < 0 ? 0 : routes.length - first;
};

/**
 * Locks Settings on leaving its tab or the app. A guarded screen is covered
 * rather than closed, so that what was typed in it waits for the PIN.
 */
export const SettingsLockProvider = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => {
  const {t} = useTranslation();
  const root = useContext(NavigationContainerRefContext);
  const [unlocked, setUnlocked] = useState(false);
  const [covered, setCovered] = useState(false);
  const errands = useRef(0);

  useEffect(
    () =>
      root?.addListener('state', () => {
        const stack = root.getRootState();
        setUnlocked(was => was && isOnSettingsTab(stack));
        setCovered(was => was && guardedDepth(stack) > 0);
      }),
    [root],
  );

  useAbsence(
    () => (errands.current > 0 ? ERRAND_MS : MOMENT_MS),
    () => {
      setUnlocked(false);
      setCovered(guardedDepth(root?.getRootState()) > 0);
    },
  );

  const lock = useMemo(
    (): SettingsLock => ({
      unlocked,
      unlock() {
        setUnlocked(isOnSettingsTab(root?.getRootState()));
        setCovered(false);
      },
      lock: () => setUnlocked(false),
      async withoutLocking(errand) {
        errands.current++;
        try {
          return await errand();
        } finally {
          errands.current--;
        }
      },
    }),
    [root, unlocked],
  );

  return (
    <SettingsLockContext value={lock}>
      {children}
      {covered && (
        <FullScreen
          title={t('tabs.Settings')}
          onBack={() =>
            root?.dispatch(StackActions.pop(guardedDepth(root.getRootState())))
          }>
          <Prompt
            icon="lock-outline"
            title={t('pin.enter')}
            message={t('pin.afterAbsence')}
          />
          <PinEntry onAccepted={lock.unlock} />
        </FullScreen>
      )}
    </SettingsLockContext>
  );
};
