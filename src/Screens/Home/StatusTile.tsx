import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconDisc, Row, Surface, Text} from '../../Components';
import type {IconName} from '../../Components';
import {RADIUS, SPACE} from '../../constant';
import type {Tone} from '../../constant';
import {themedStyles} from '../../hooks';

interface Props {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  note?: string | false;
  onPress?(): void;
}

/** Its words take the tile's whole width, since a status is longer than a figure. */
export const StatusTile = ({
  icon,
  tone,
  label,
  value,
  note,
  onPress,
}: Props): ReactNode => {
  const styles = useStyles();
  const alarming = tone === 'warning' || tone === 'danger';
  return (
    <Surface
      aria-label={`${label}: ${[value, note].filter(Boolean).join(', ')}`}
      onPress={onPress}
      style={styles.tile}>
      <Row gap={SPACE.small}>
        <IconDisc name={icon} tone={tone} size={28} />
        <Text
          variant="small"
          color="muted"
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
      </Row>
      <View>
        <Text weight="extraBold" color={alarming ? tone : 'text'}>
          {value}
        </Text>
        {note ? (
          <Text variant="small" weight="medium" color="muted" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </View>
    </Surface>
  );
};

const useStyles = themedStyles(colors => ({
  tile: {
    flexGrow: 1,
    gap: SPACE.tight,
    paddingHorizontal: SPACE.gap,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: {flex: 1},
}));
