import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {parseDegrees, splitCoordinatePair} from '@farestub/core/coordinates';
import type {Axis} from '@farestub/core/coordinates';
import {LIMITS, stopSchema} from '@farestub/core/model';
import {
  Button,
  FormDecimal,
  FormInput,
  FormWhole,
  Row,
  Sheet,
} from '../../../Components';
import {SPACE} from '../../../constant';
import {useAppForm, useConfirm} from '../../../hooks';
import {MyPosition} from './MyPosition';
import type {PlannedStage, StagePlan} from './stagePlan';

interface Props {
  plan: StagePlan;
  stage: PlannedStage;
  order: number;
  onSave(stage: PlannedStage, order: number, thenInsert: boolean): void;
  onRemove(): void;
  onClose(): void;
}

export const StageSheet = ({
  plan,
  stage,
  order,
  onSave,
  onRemove,
  onClose,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const count = plan.stages.length;
  const isNew = plan.stages.every(({key}) => key !== stage.key);
  const schema = stopSchema.safeExtend({
    order: z
      .int()
      .min(1)
      .max(isNew ? count + 1 : count),
  });
  const save = (
    {order: at, ...stop}: z.infer<typeof schema>,
    thenInsert = false,
  ): void => onSave({...stage, stop}, at, thenInsert);
  const form = useAppForm({
    schema,
    defaultValues: {...stage.stop, order},
    onSubmit: save,
  });
  const {control} = form;

  const setPosition = ({lat, lng}: Record<Axis, number>): void => {
    form.setValue('lat', lat, {shouldDirty: true});
    form.setValue('lng', lng, {shouldDirty: true});
    form.clearErrors(['lat', 'lng']);
  };

  const applyCoordinatePair = (text: string): void => {
    const pair = splitCoordinatePair(text);
    if (pair) {
      setPosition({
        lat: parseDegrees(pair.lat, 'lat'),
        lng: parseDegrees(pair.lng, 'lng'),
      });
    }
  };

  const remove = async (): Promise<void> => {
    const sure =
      stage.fareOrder === null ||
      (await confirm({
        title: t('stage.removeAsk', {name: stage.stop.name}),
        message: t('stage.removeAdvice'),
        confirmLabel: t('stage.remove'),
        destructive: true,
        icon: 'map-marker-remove-outline',
      }));
    if (sure) {
      onRemove();
    }
  };

  return (
    <Sheet
      visible
      title={isNew ? t('stage.new') : t('stage.title', {order})}
      dirty={form.dirty}
      onClose={onClose}>
      <FormInput
        control={control}
        name="name"
        label={t('stage.name')}
        autoFocus={isNew}
        autoCapitalize="words"
      />
      <Row equal>
        <FormWhole control={control} name="order" label={t('stage.order')} />
        <FormWhole
          control={control}
          name="radiusM"
          label={t('stage.radius')}
          suffix={t('stage.metres')}
        />
      </Row>
      <Row equal>
        {(['lat', 'lng'] as const).map(name => (
          <FormDecimal
            key={name}
            control={control}
            name={name}
            label={t(`stage.${name}`)}
            placeholder={t('stage.optional')}
            read={text =>
              parseDegrees(splitCoordinatePair(text)?.[name] ?? text, name)
            }
            onTextEntered={applyCoordinatePair}
          />
        ))}
      </Row>
      <MyPosition onFound={setPosition} />
      <View style={styles.actions}>
        <Button label={t('common.done')} onPress={form.submit} />
        {!isNew && (
          <Row equal gap={0}>
            <Button
              label={t('stage.insert')}
              icon="table-row-plus-before"
              variant="ghost"
              compact
              disabled={count >= LIMITS.stagesPerRoute}
              onPress={form.handleSubmit(values => save(values, true))}
            />
            <Button
              label={t('stage.remove')}
              icon="trash-can-outline"
              variant="dangerQuiet"
              compact
              onPress={remove}
              style={styles.bare}
            />
          </Row>
        )}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  actions: {gap: SPACE.tight},
  bare: {backgroundColor: 'transparent'},
});
