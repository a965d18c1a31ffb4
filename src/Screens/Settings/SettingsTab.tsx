import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../Components';
import {useInView} from '../../hooks';
import {useSettingsLock} from '../../hooks/useSettingsLock';
import {PinEntry} from '../Pin/PinEntry';
import {Prompt} from '../Pin/Prompt';
import {RecoveryKeyScreen} from '../Pin/RecoveryKey';
import {ResetByCode} from '../Pin/ResetByCode';
import {Menu} from './menu/Menu';

export const SettingsTab = (): ReactNode => {
  const {t} = useTranslation();
  const {unlocked, unlock} = useSettingsLock();
  const inView = useInView();
  const [resetting, setResetting] = useState(false);
  const [newKey, setNewKey] = useState<string | null>(null);
  const endReset = (): void => setResetting(false);

  return (
    <>
      {unlocked ? (
        <Menu onResetByCode={() => setResetting(true)} onNewKey={setNewKey} />
      ) : (
        <Screen title={t('tabs.Settings')}>
          <Prompt
            icon="lock-outline"
            title={t('settings.locked')}
            message={t('settings.lockedAdvice')}
          />
          {/* Its boxes take the keyboard, so they wait until they can be seen. */}
          {inView && !resetting && !newKey && <PinEntry onAccepted={unlock} />}
        </Screen>
      )}
      {resetting && <ResetByCode isSet onDone={endReset} onCancel={endReset} />}
      {newKey && (
        <RecoveryKeyScreen
          recoveryKey={newKey}
          onDone={() => setNewKey(null)}
        />
      )}
    </>
  );
};
