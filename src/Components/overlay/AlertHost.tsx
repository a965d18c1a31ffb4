import {useCallback, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {RADIUS, SPACE} from '../../constant';
import {ConfirmContext} from '../../context/ConfirmContext';
import type {Confirm, Question} from '../../context/ConfirmContext';
import {useBackButton} from '../../hooks/useBackButton';
import {themedStyles} from '../../hooks/useTheme';
import {Button} from '../Button';
import {IconDisc} from '../Icon';
import {Text} from '../Text';
import {Appear, Scrim} from './Appear';
import {Overlay} from './Overlay';

interface Asked extends Question {
  answer(confirmed: boolean): void;
}

/** Shows the questions of `useConfirm`, one at a time. */
export const AlertHost = ({children}: {children: ReactNode}): ReactNode => {
  const [[first], setQueue] = useState<Asked[]>([]);
  const confirm = useCallback<Confirm>(
    question =>
      new Promise(resolve => {
        const asked: Asked = {
          ...question,
          answer: confirmed => {
            setQueue(queue => queue.filter(other => other !== asked));
            resolve(confirmed);
          },
        };
        setQueue(queue => [...queue, asked]);
      }),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      {children}
      {first && (
        <Overlay>
          <Alert {...first} />
        </Overlay>
      )}
    </ConfirmContext>
  );
};

const Alert = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  icon,
  answer,
}: Asked): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const cancel = (): void => answer(false);
  useBackButton(cancel);
  return (
    <View style={styles.centre}>
      <Scrim onPress={cancel} />
      <Appear
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancel}
        fromY={SPACE.gap}
        style={styles.card}>
        <ScrollView contentContainerStyle={styles.words}>
          <IconDisc
            name={
              icon ?? (destructive ? 'alert-outline' : 'information-outline')
            }
            tone={destructive ? 'danger' : 'primary'}
            size={52}
          />
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {message ? (
            <Text color="muted" align="center">
              {message}
            </Text>
          ) : null}
        </ScrollView>
        <View style={styles.buttons}>
          {cancelLabel !== null && (
            <Button
              compact
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={cancel}
              style={styles.button}
            />
          )}
          <Button
            compact
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel ?? t('common.ok')}
            onPress={() => answer(true)}
            style={styles.button}
          />
        </View>
      </Appear>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.section,
  },
  card: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    padding: 20,
    gap: 20,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  words: {alignItems: 'center', gap: SPACE.small},
  buttons: {flexDirection: 'row', gap: SPACE.small},
  button: {flex: 1},
}));
