import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, ChipRow, Section, Text} from '../../../Components';
import {RADIUS, SPACE} from '../../../constant';
import {themedStyles} from '../../../hooks';

const LAYOUTS = ['stops', 'chart', 'pairs'] as const;

/** Renders an example of each supported layout as a table. */
export const Examples = (): ReactNode => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>('stops');
  const lines = t(`importRoutes.examples.${layout}.cells`).split('\n');
  return (
    <Section title={t('importRoutes.examplesTitle')}>
      <View style={styles.example}>
        <ChipRow label={t('importRoutes.examplesTitle')}>
          {LAYOUTS.map(option => (
            <Chip
              key={option}
              label={t(`importRoutes.examples.${option}.name`)}
              selected={option === layout}
              onPress={() => setLayout(option)}
            />
          ))}
        </ChipRow>
        <View style={styles.table}>
          {lines.map((line, rowIndex) => (
            <View key={rowIndex} accessible style={styles.row}>
              {line.split(',').map((cell, columnIndex) => {
                const isHeader =
                  rowIndex === 0 || (layout === 'chart' && columnIndex === 0);
                return (
                  <View
                    key={columnIndex}
                    style={[styles.cell, isHeader && styles.headerCell]}>
                    <Text
                      variant="caption"
                      weight={isHeader ? 'bold' : undefined}
                      numberOfLines={1}>
                      {cell}
                    </Text>
                  </View>
                );
              })}
            </View>
          ))}
        </View>
        <Text variant="caption" color="muted">
          {t(`importRoutes.examples.${layout}.note`)}
        </Text>
      </View>
    </Section>
  );
};

const useStyles = themedStyles(colors => ({
  example: {gap: SPACE.small, marginTop: -SPACE.tight},
  table: {
    gap: 1,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colors.border,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  row: {flexDirection: 'row', gap: 1},
  cell: {
    flex: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACE.small,
    backgroundColor: colors.card,
  },
  headerCell: {backgroundColor: colors.quiet},
}));
