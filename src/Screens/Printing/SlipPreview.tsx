import {useState} from 'react';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, Text, View} from 'react-native';
import type {TextStyle} from 'react-native';
import type {PrintTemplate} from '@farestub/core/model';
import {columnsOf, layOut} from '@farestub/core/printing';
import type {PrinterKind} from '@farestub/core/printing';
import {FIXED, RADIUS, SPACE} from '../../constant';
import {themedStyles, useServices} from '../../hooks';

interface Props {
  control: Control<PrintTemplate>;
  printer: PrinterKind;
}

/** A monospace letter's width for its size, with a little to spare. */
const LETTER_WIDTH = 0.61;

/** Android and iOS clip glyphs that are taller than `lineHeight`. */
const getSizeStyle = (fontSize: number): TextStyle => ({
  fontSize,
  lineHeight: fontSize * 1.35,
});

/** A sample slip, laid out as the printer will get it. */
export const SlipPreview = ({control, printer}: Props): ReactNode => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {printing} = useServices();
  const [header, footer] = useWatch({control, name: ['header', 'footer']});
  const [width, setWidth] = useState(0);
  const size = width / columnsOf(printer) / LETTER_WIDTH;
  const slip = printing.sampleSlip({header, footer, cutterHex: ''});

  return (
    <View
      role="group"
      aria-label={t('ticketTemplate.preview')}
      style={styles.tray}>
      <View style={styles.paper}>
        <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 &&
            layOut(slip, printer).map(({text, style, centered}, index) => (
              <Text
                key={index}
                allowFontScaling={false}
                style={[
                  styles.line,
                  getSizeStyle(style === 'large' ? size * 2 : size),
                  style !== 'plain' && styles.bold,
                  centered && styles.centered,
                ]}>
                {text || ' '}
              </Text>
            ))}
        </View>
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  tray: {
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colors.quiet,
  },
  paper: {padding: SPACE.gutter, backgroundColor: FIXED.white},
  line: {
    color: FIXED.black,
    fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
  },
  bold: {fontWeight: 'bold'},
  centered: {textAlign: 'center'},
}));
