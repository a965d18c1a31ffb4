import {useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {nextMissing} from '@farestub/core/fareGrid';
import type {FareMatrix, Stop} from '@farestub/core/model';
import type {Ride} from '@farestub/core/stages';
import {Chip, ChipRow} from '../../../Components';
import {useAppSelector, useFormat, useLatest} from '../../../hooks';
import {useKeyboardShown} from '../../../hooks/useKeyboardShown';
import {selectSettings} from '../../../redux/catalogSlice';
import {FullScreen} from '../../Pin/FullScreen';
import {CellEditor} from './CellEditor';
import {FillSheet} from './FillSheet';
import {Grid} from './Grid';
import {useChart} from './useChart';

interface Props {
  stops: Stop[];
  fares: FareMatrix;
  onEdit(): void;
  /** Gets the fares if they were edited. */
  onClose(edited: FareMatrix | null): void;
}

export const FareGrid = ({stops, fares, onEdit, onClose}: Props): ReactNode => {
  const {t} = useTranslation();
  const {number} = useFormat();
  const {currency} = useAppSelector(selectSettings);
  const typing = useKeyboardShown();
  const input = useRef<TextInput>(null);
  const [filling, setFilling] = useState(false);
  const editor = useChart(fares, currency, onEdit);
  const {chart, cell} = editor;

  const select = useLatest((ride: Ride) => {
    editor.moveTo(() => ride);
    input.current?.focus();
  });
  const close = (): void => {
    const settled = editor.settle();
    if (settled) {
      onClose(settled.edited ? settled.fares : null);
    }
  };

  return (
    <FullScreen
      title={t('fareGrid.title')}
      subtitle={
        chart.missing > 0
          ? t('fareGrid.missing', {
              count: chart.missing,
              shown: number(chart.missing),
            })
          : t('fareGrid.complete')
      }
      onBack={close}
      action={{label: t('common.done'), onPress: close}}
      scroll={false}
      padded={false}
      header={
        !typing && (
          <ChipRow label={t('fareGrid.tools')}>
            <Chip
              icon="function-variant"
              label={t('fareGrid.fill')}
              onPress={() => editor.settle() && setFilling(true)}
            />
            {chart.missing > 0 && (
              <Chip
                icon="debug-step-over"
                label={t('fareGrid.nextMissing')}
                onPress={() =>
                  editor.moveTo(() => nextMissing(chart.fares, cell))
                }
              />
            )}
          </ChipRow>
        )
      }
      footer={
        <CellEditor
          ref={input}
          editor={editor}
          stops={stops}
          currency={currency}
        />
      }>
      <Grid
        stops={stops}
        chart={chart}
        currency={currency}
        cell={cell}
        onSelect={select}
      />
      {filling && (
        <FillSheet
          stops={stops}
          chart={chart}
          onFilled={next => {
            editor.replace(next);
            setFilling(false);
          }}
          onClose={() => setFilling(false)}
        />
      )}
    </FullScreen>
  );
};
