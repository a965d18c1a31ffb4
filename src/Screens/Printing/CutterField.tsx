import type {ReactNode} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import MaskInput from 'react-native-mask-input';
import type {MaskArray} from 'react-native-mask-input';
import type {PrintTemplate} from '@farestub/core/model';
import {COMMAND_SETS} from '@farestub/core/printing';
import type {PrinterKind} from '@farestub/core/printing';
import {FormInput} from '../../Components';

interface Props {
  control: Control<PrintTemplate>;
  printer: PrinterKind;
}

const DIGIT = /[\da-f]/i;
const PLAIN_HEX = /^[\da-f ]*$/i;

/**
 * Groups plain hex into bytes. The mask grows with the text and lets any other
 * text through, since dropping a character would save a code that nobody typed.
 */
const maskFor = (typed = ''): MaskArray => {
  const unit = PLAIN_HEX.test(typed) ? [DIGIT, DIGIT, ' '] : [/./];
  return typed.split('').flatMap(() => unit);
};

export const CutterField = ({control, printer}: Props): ReactNode => {
  const {t} = useTranslation();
  const hex = COMMAND_SETS[printer.commandSet].usualCutterHex;
  return (
    <FormInput
      control={control}
      name="cutterHex"
      icon="content-cut"
      label={t('ticketTemplate.cutter')}
      hint={t('ticketTemplate.cutterHint')}
      placeholder={hex ? t('ticketTemplate.cutterUsual', {hex}) : ''}
      autoCapitalize="characters"
      renderInput={props => <MaskInput {...props} mask={maskFor} />}
    />
  );
};
