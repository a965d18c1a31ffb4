import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Inspection} from '@farestub/core/model';
import {inspectionEntrySchema} from '@farestub/core/reports';
import {Banner, Button, FormInput, FormWhole, Sheet} from '../../Components';
import {useAppForm, useFormat, useServices} from '../../hooks';

interface VerdictProps extends Pick<Inspection, 'headCount' | 'onBoard'> {
  message?: string;
}

export const InspectionVerdict = ({
  headCount,
  onBoard,
  message,
}: VerdictProps): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const count = Math.abs(headCount - onBoard);
  if (count === 0) {
    return (
      <Banner
        tone="success"
        title={t('inspection.matches')}
        message={message}
      />
    );
  }
  const over = headCount > onBoard;
  return (
    <Banner
      tone={over ? 'danger' : 'warning'}
      title={t(over ? 'inspection.over' : 'inspection.under', {
        count,
        shown: format.number(count),
      })}
      message={message}
    />
  );
};

interface SheetProps {
  onBoard: number;
  onClose(): void;
}

export const InspectionSheet = ({onBoard, onClose}: SheetProps): ReactNode => {
  const {t} = useTranslation();
  const {reports} = useServices();
  const format = useFormat();
  const form = useAppForm({
    schema: inspectionEntrySchema,
    defaultValues: {inspector: ''},
    onSubmit: entry => reports.recordInspection(entry).then(onClose),
  });
  const {control} = form;
  const headCount = useWatch({control, name: 'headCount'});
  return (
    <Sheet
      visible
      title={t('inspection.title')}
      subtitle={t('inspection.ticketed', {shown: format.number(onBoard)})}
      dirty={form.dirty}
      onClose={onClose}>
      <FormInput
        control={control}
        name="inspector"
        label={t('inspection.inspector')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('headCount')}
      />
      <FormWhole
        control={control}
        name="headCount"
        label={t('inspection.headCount')}
        onSubmitEditing={form.submit}
      />
      {Number.isInteger(headCount) && (
        <InspectionVerdict headCount={headCount} onBoard={onBoard} />
      )}
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
};
