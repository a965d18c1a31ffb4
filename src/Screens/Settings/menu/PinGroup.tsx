import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsGroup, SettingsRow} from '../../../Components';
import {useAppSelector, useServices, useToast} from '../../../hooks';
import {selectDevice} from '../../../redux/ledgerSlice';
import {FullScreen} from '../../Pin/FullScreen';
import {NewPin} from '../../Pin/NewPin';
import {PinCheck} from '../../Pin/PinCheck';
import {Prompt} from '../../Pin/Prompt';

/** What must outlast Settings locking, since it sends the user to another app. */
export interface PinErrands {
  onResetByCode(): void;
  onNewKey(key: string): void;
}

type Task = 'change' | 'newKey';

export const PinGroup = ({onResetByCode, onNewKey}: PinErrands): ReactNode => {
  const {t} = useTranslation();
  const {pin} = useServices();
  const toast = useToast();
  const linked = useAppSelector(selectDevice).mode === 'linked';
  const [task, setTask] = useState<Task | null>(null);
  const [checked, setChecked] = useState(false);

  const end = (): void => {
    setTask(null);
    setChecked(false);
  };
  const change = async (digits: string): Promise<void> => {
    await pin.change(digits);
    toast(t('pin.saved'), 'success');
    end();
  };
  const renewKey = async (digits: string): Promise<void> => {
    onNewKey(await pin.setUp(digits));
    end();
  };

  return (
    <>
      <SettingsGroup title={t('settings.sections.security')}>
        <SettingsRow
          icon="lock-reset"
          tone="success"
          label={t('pin.change.title')}
          hint={linked ? t('pin.change.linked') : undefined}
          onPress={linked ? onResetByCode : () => setTask('change')}
        />
        {!linked && (
          <SettingsRow
            icon="key-outline"
            tone="success"
            label={t('pin.newKey.title')}
            hint={t('pin.newKey.hint')}
            onPress={() => setTask('newKey')}
          />
        )}
      </SettingsGroup>
      {task && (
        <FullScreen title={t(`pin.${task}.title`)} onBack={end}>
          {checked ? (
            <NewPin onChosen={change} />
          ) : (
            <>
              <Prompt
                icon="lock-outline"
                title={t('pin.enterPresent')}
                message={t(`pin.${task}.advice`)}
              />
              <PinCheck
                onAccepted={
                  task === 'change' ? () => setChecked(true) : renewKey
                }
              />
            </>
          )}
        </FullScreen>
      )}
    </>
  );
};
