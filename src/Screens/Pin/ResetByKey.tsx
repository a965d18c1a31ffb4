import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {codeKey} from '@farestub/core/text';
import {Button, Input} from '../../Components';
import {useAction, useServices} from '../../hooks';
import {FullScreen} from './FullScreen';
import {NewPin} from './NewPin';
import {Prompt} from './Prompt';
import {RecoveryKeyScreen} from './RecoveryKey';

const KEY_LENGTH = 16;

export interface ResetProps {
  /** Whether there is a PIN to replace. */
  isSet: boolean;
  onDone(): void;
  onCancel(): void;
}

/** Sets a standalone phone's PIN. One that has no PIN has no key to ask for. */
export const ResetByKey = ({
  isSet,
  onDone,
  onCancel,
}: ResetProps): ReactNode => {
  const {t} = useTranslation();
  const {pin} = useServices();
  const [askingKey, setAskingKey] = useState(isSet);
  const [typedKey, setTypedKey] = useState('');
  const [error, setError] = useState<string>();
  const [chosen, setChosen] = useState<string | null>(null);
  const [newKey, setNewKey] = useState<string | null>(null);

  const recover = useAction(
    async (digits: string) => {
      setChosen(digits);
      setNewKey(await pin.recover(typedKey, digits));
    },
    message => {
      setError(message);
      setAskingKey(true);
    },
  );

  const submitKey = (): void => {
    if (codeKey(typedKey).length !== KEY_LENGTH) {
      setError(t('pin.key.length', {length: KEY_LENGTH}));
    } else if (chosen) {
      void recover.run(chosen);
    } else {
      setAskingKey(false);
    }
  };

  if (newKey) {
    return <RecoveryKeyScreen recoveryKey={newKey} onDone={onDone} />;
  }
  return (
    <FullScreen
      title={t(isSet ? 'pin.reset' : 'pin.set')}
      onBack={isSet && !askingKey ? () => setAskingKey(true) : onCancel}
      footer={
        askingKey && (
          <Button
            label={t('common.continue')}
            busy={recover.busy}
            onPress={submitKey}
          />
        )
      }>
      {askingKey ? (
        <>
          <Prompt
            icon="key-outline"
            title={t('pin.key.enter')}
            message={t('pin.key.enterAdvice')}
          />
          <Input
            label={t('pin.key.title')}
            hint={t('pin.key.hint')}
            error={error}
            value={typedKey}
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            enterKeyHint="next"
            onChangeText={text => {
              setTypedKey(text);
              setError(undefined);
            }}
            onSubmitEditing={submitKey}
          />
        </>
      ) : (
        <NewPin
          onChosen={
            isSet
              ? recover.run
              : async digits => setNewKey(await pin.setUp(digits))
          }
        />
      )}
    </FullScreen>
  );
};
