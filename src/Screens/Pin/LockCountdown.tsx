import {useEffect} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../Components';
import {RADIUS, SPACE} from '../../constant';
import {themedStyles, useLatest} from '../../hooks';
import {useSecondsLeft} from '../../hooks/useSecondsLeft';

interface Props {
  /** By the monotonic clock. */
  untilMs: number;
  onEnd(): void;
}

export const LockCountdown = ({untilMs, onEnd}: Props): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const seconds = useSecondsLeft(untilMs);
  const end = useLatest(onEnd);
  useEffect(() => {
    if (seconds === 0) {
      end();
    }
  }, [end, seconds]);

  return (
    <View style={styles.panel}>
      <Text
        role="alert"
        aria-live="polite"
        variant="label"
        color="danger"
        align="center">
        {t('pin.locked')}
      </Text>
      <Text
        role="timer"
        variant="display"
        color="danger"
        align="center"
        tabular>
        {t('pin.seconds', {seconds})}
      </Text>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  panel: {
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerTint,
  },
}));
