import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ReportSheet, SheetRow, SheetSection} from '@farestub/core/reports';
import {Card, Divided, Divider, Section, Sheet} from '../../../Components';
import {SPACE} from '../../../constant';
import {useFormat} from '../../../hooks';
import {FigureRow} from './FigureRow';

const MOST_ROWS = 8;
const PREVIEW_ROWS = 5;

export const findSection = (
  {sections}: ReportSheet,
  id: string,
): SheetSection | undefined => sections.find(section => section.id === id);

/** A card for rows that bring their own padding. */
export const RowCard = ({children}: {children: ReactNode}): ReactNode => (
  <Card style={styles.card}>{children}</Card>
);

interface Props {
  section: SheetSection | undefined;
  /** One for each row. */
  shares?: number[];
  onOpen?(rowId: string): void;
}

/** A section of a report, in the words that are printed. A long one opens whole in a sheet. */
export const Figures = ({section, shares, onOpen}: Props): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const [whole, setWhole] = useState(false);
  if (!section) {
    return null;
  }

  const {rows} = section;
  const title = section.title ?? t('reports.details');
  const long = rows.length > MOST_ROWS;
  const showAll = {
    label: t('reports.showAll', {shown: format.number(rows.length)}),
    onPress: () => setWhole(true),
  };
  const open = (rowId: string): void => {
    setWhole(false);
    onOpen?.(rowId);
  };
  const propsOf = (
    row: SheetRow,
    index: number,
  ): ComponentProps<typeof FigureRow> => ({
    row,
    share: shares?.[index],
    onPress: onOpen && (() => open(row.id)),
  });
  const shown = (long ? rows.slice(0, PREVIEW_ROWS) : rows).map(
    (row, index) => <FigureRow key={row.id} {...propsOf(row, index)} />,
  );

  return (
    <Section title={title} action={long ? showAll : undefined}>
      <RowCard>{shares ? shown : <Divided>{shown}</Divided>}</RowCard>
      <Sheet tall visible={whole} title={title} onClose={() => setWhole(false)}>
        <FlashList
          data={rows}
          keyExtractor={row => row.id}
          ItemSeparatorComponent={shares ? undefined : Divider}
          renderItem={({item, index}) => (
            <FigureRow {...propsOf(item, index)} />
          )}
        />
      </Sheet>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: SPACE.tight + 2},
});
