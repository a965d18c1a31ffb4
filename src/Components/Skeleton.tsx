import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';
import {RADIUS, SPACE} from '../constant';
import {useInView} from '../hooks/useInView';
import {themedStyles} from '../hooks/useTheme';
import {glide} from '../lib/motion';

interface Props {
  rows?: number;
  /** The height of a card above the rows. */
  card?: number;
}

/** The pulsing outline of what is loading. */
export const Skeleton = ({rows = 4, card}: Props): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const inView = useInView();
  const [opacity] = useState(() => new Animated.Value(0.4));

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.sequence([glide(opacity, 1, 700), glide(opacity, 0.4, 700)]),
    );
    if (inView) {
      pulse.start();
    }
    return () => pulse.stop();
  }, [inView, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, {opacity}]}>
      {card !== undefined && <View style={[styles.bone, {height: card}]} />}
      {Array.from({length: rows}, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.bone, styles.disc]} />
          <View style={styles.lines}>
            <View style={[styles.bone, styles.title]} />
            <View style={[styles.bone, styles.subtitle]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
};

const useStyles = themedStyles(colors => ({
  list: {gap: 20, paddingVertical: 10},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.gap},
  lines: {flex: 1, gap: SPACE.small},
  bone: {borderRadius: RADIUS.card, backgroundColor: colors.border},
  disc: {width: 40, height: 40, borderRadius: 20},
  title: {width: '70%', height: 14},
  subtitle: {width: '40%', height: 10},
}));
