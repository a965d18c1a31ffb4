import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {SheetRow} from '@farestub/core/reports';
import {Icon, Row, Text, Touchable} from '../../../Components';
import {RADIUS, SIZE, SPACE} from '../../../constant';
import {themedStyles} from '../../../hooks';

interface Props {
  row: SheetRow;
  /** From 0 to 1, drawn as a bar under the row. */
  share?: number;
  onPress?(): void;
}

export const FigureRow = ({
  row: {label, value, note, strong},
  share,
  onPress,
}: Props): ReactNode => {
  const styles = useStyles();
  const name = `${label}: ${value}${note ? `, ${note}` : ''}`;
  const content = (
    <>
      <Row gap={SPACE.small}>
        <View style={styles.words}>
          <Text
            weight={strong ? 'extraBold' : 'medium'}
            numberOfLines={onPress ? 2 : undefined}>
            {label}
          </Text>
          {note ? (
            <Text variant="caption" color="muted">
              {note}
            </Text>
          ) : null}
        </View>
        <Text
          variant={strong ? 'heading' : 'body'}
          weight={strong ? 'extraBold' : 'bold'}
          align="right"
          tabular
          style={styles.value}>
          {value}
        </Text>
        {onPress && <Icon name="chevron-right" size={20} color="muted" />}
      </Row>
      {share !== undefined && (
        <View style={styles.track}>
          <View style={[styles.share, {width: `${share * 100}%`}]} />
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={name}
      onPress={onPress}
      style={[styles.row, styles.target]}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={name} style={styles.row}>
      {content}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  row: {paddingVertical: 10, gap: 6, justifyContent: 'center'},
  target: {minHeight: SIZE.target, marginRight: -SPACE.tight},
  words: {flex: 1},
  value: {maxWidth: '66%'},
  track: {
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
  share: {
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
