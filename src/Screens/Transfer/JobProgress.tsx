import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Row, Text} from '../../Components';
import {RADIUS, SIZE, SPACE} from '../../constant';
import {themedStyles} from '../../hooks';

interface Props {
  label: string;
  fraction: number;
  onAbort?(): void;
}

/** Replaces a screen's footer buttons while its job runs. */
export const JobProgress = ({label, fraction, onAbort}: Props): ReactNode => {
  const {t} = useTranslation();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Row gap={SPACE.gutter} style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.meter}>
        <Row gap={SPACE.small}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          <Text variant="label" weight="extraBold" tabular>
            {t('transfer.percent', {percent})}
          </Text>
        </Row>
        <View style={styles.track}>
          <View style={[styles.bar, {width: `${percent}%`}]} />
        </View>
      </View>
      {onAbort && (
        <Button
          label={t('transfer.stop')}
          variant="outline"
          compact
          onPress={onAbort}
        />
      )}
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  container: {minHeight: SIZE.button},
  meter: {flex: 1, gap: SPACE.small},
  label: {flex: 1},
  track: {borderRadius: RADIUS.pill, backgroundColor: colors.border},
  bar: {
    height: SPACE.small,
    minWidth: SPACE.small,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
