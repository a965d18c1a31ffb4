import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {directionSchema} from '@farestub/core/model';
import type {Direction, Stop} from '@farestub/core/model';
import {firstOrder, oppositeOf, stageName} from '@farestub/core/stages';
import {Field, Icon, Row, Text, Touchable} from '../../Components';
import {RADIUS, SPACE} from '../../constant';
import {themedStyles} from '../../hooks';

interface Props {
  stages: Stop[];
  value: Direction;
  onChange(direction: Direction): void;
}

export const DirectionChoice = ({
  stages,
  value,
  onChange,
}: Props): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const label = t('routePicker.direction');
  const startOf = (direction: Direction): string =>
    stageName(stages, firstOrder(direction, stages.length));

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {directionSchema.options.map(direction => {
          const chosen = direction === value;
          const ink = chosen ? 'primary' : 'muted';
          return (
            <Touchable
              key={direction}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(direction)}
              style={[styles.option, chosen && styles.chosen]}>
              <Row gap={6}>
                <Icon
                  name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
                  size={18}
                  color={ink}
                />
                <Text variant="small" weight="bold" color={ink}>
                  {t(`directions.${direction}`)}
                </Text>
              </Row>
              <Text variant="label" numberOfLines={2}>
                {startOf(direction)}
              </Text>
              <Text variant="label" weight="extraBold" numberOfLines={2}>
                → {startOf(oppositeOf(direction))}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
};

const useStyles = themedStyles(colors => ({
  options: {flexDirection: 'row', gap: SPACE.small},
  option: {
    flex: 1,
    padding: SPACE.gap,
    gap: SPACE.tight,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
}));
