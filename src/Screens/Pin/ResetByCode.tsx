import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, PinInput} from '../../Components';
import {useAction, useHaptics, useServices, useToast} from '../../hooks';
import {describeError} from '../../i18n/messages';
import {FullScreen} from './FullScreen';
import {NewPin} from './NewPin';
import {Prompt} from './Prompt';
import type {ResetProps} from './ResetByKey';

/** Sets a linked phone's PIN. It is chosen while the mail is on its way. */
export const ResetByCode = ({
  isSet,
  onDone,
  onCancel,
}: ResetProps): ReactNode => {
  const {t} = useTranslation();
  const {pin} = useServices();
  const toast = useToast();
  const haptics = useHaptics();
  const [sent, setSent] = useState(false);
  const [chosen, setChosen] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  const proceed = (): void => {
    setError(undefined);
    setSent(true);
  };

  const send = useAction(async () => {
    const {expiresInS} = await pin.requestCode();
    toast(
      t('pin.code.sent', {minutes: Math.round(expiresInS / 60)}),
      'success',
    );
    proceed();
  }, setError);

  const confirm = async (code: string, digits: string): Promise<boolean> => {
    try {
      await pin.setWithCode(code, digits);
    } catch (failure) {
      haptics.play('error');
      setError(describeError(t, failure));
      return false;
    }
    toast(t('pin.saved'), 'success');
    onDone();
    return true;
  };

  const frame = {title: t(isSet ? 'pin.reset' : 'pin.set'), onBack: onCancel};
  if (!sent) {
    return (
      <FullScreen
        {...frame}
        footer={
          <>
            <Button
              label={t('pin.code.send')}
              icon="email-fast-outline"
              busy={send.busy}
              onPress={send.run}
            />
            <Button
              label={t('pin.code.have')}
              variant="ghost"
              compact
              onPress={proceed}
            />
          </>
        }>
        <Prompt
          icon="email-lock-outline"
          title={t('pin.code.ask')}
          message={t('pin.code.askAdvice')}
        />
        {error ? <Banner tone="danger" title={error} /> : null}
      </FullScreen>
    );
  }
  return (
    <FullScreen {...frame}>
      {chosen === null ? (
        <NewPin onChosen={setChosen} />
      ) : (
        <>
          <Prompt
            icon="email-open-outline"
            title={t('pin.code.enter')}
            message={t('pin.code.enterAdvice')}
          />
          <PinInput
            revealed
            label={t('pin.code.label')}
            error={error}
            onComplete={code => confirm(code, chosen)}
          />
          <Button
            label={t('pin.code.resend')}
            variant="ghost"
            compact
            busy={send.busy}
            onPress={send.run}
          />
        </>
      )}
    </FullScreen>
  );
};
