import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TextInput} from 'react-native';
import type {Currency, Stop} from '@farestub/core/model';
import {stageName} from '@farestub/core/stages';
import {Icon, IconButton, Row, Text} from '../../../Components';
import {SIZE, SPACE} from '../../../constant';
import {useFormat} from '../../../hooks';
import {EntryField} from '../EntryField';
import {cellAfter, mirrorOf} from './cursor';
import type {ChartEditor} from './useChart';

interface Props {
  ref: Ref<TextInput>;
  editor: ChartEditor;
  stops: Stop[];
  currency: Currency;
}

/** As in a spreadsheet, typing replaces the cell's fare, and typing nothing keeps it. */
export const CellEditor = ({
  ref,
  editor,
  stops,
  currency,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const {money, plainMoney} = useFormat();
  const {cell, chart} = editor;
  const own = chart.fares.get(cell.fromOrder, cell.toOrder);
  const back = chart.fares.get(cell.toOrder, cell.fromOrder);
  const fare = own ?? back;

  const renderStopName = (order: number): ReactNode => (
    <Text variant="label" weight="bold" numberOfLines={1} style={styles.name}>
      {stageName(stops, order)}
    </Text>
  );

  return (
    <>
      <Row gap={SPACE.small} style={styles.heading}>
        <View accessible role="status" aria-live="polite" style={styles.words}>
          <View style={styles.ride}>
            {renderStopName(cell.fromOrder)}
            <Row gap={SPACE.tight} style={styles.name}>
              <Icon name="arrow-right" size={16} color="muted" />
              {renderStopName(cell.toOrder)}
            </Row>
          </View>
          <Text variant="caption" color="muted">
            {back === null
              ? t('fareGrid.bothWays')
              : t(own === null ? 'fareGrid.mirrored' : 'fareGrid.otherWay', {
                  fare: money(back, currency),
                })}
          </Text>
        </View>
        <IconButton
          icon="swap-horizontal"
          color="primary"
          label={t('fareGrid.swap')}
          onPress={() => editor.moveTo(() => mirrorOf(cell))}
          style={styles.swap}
        />
      </Row>
      <EntryField
        ref={ref}
        label={t('fareGrid.fare')}
        placeholder={
          fare === null ? t('fareGrid.fare') : plainMoney(fare, currency)
        }
        suffix={currency.code}
        inputMode="decimal"
        value={editor.typed}
        error={editor.error}
        onChangeText={editor.type}
        button={
          own === null
            ? undefined
            : {
                icon: 'eraser',
                label: t('fareGrid.clear'),
                onPress: editor.clear,
              }
        }
        submit={{
          label: t('fareGrid.next'),
          icon: 'arrow-right',
          onPress: () =>
            editor.moveTo(() => cellAfter(chart.fares, cell, fare === null)),
        }}
      />
    </>
  );
};

const styles = StyleSheet.create({
  heading: {marginTop: -SPACE.small, marginBottom: -SPACE.tight},
  words: {flex: 1},
  // Names that do not fit on one line take a line each.
  ride: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.tight},
  name: {flexShrink: 1, maxWidth: '100%'},
  swap: {width: SIZE.button},
});
