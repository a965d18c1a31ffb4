import {FlashList} from '@shopify/flash-list';
import type {FlashListRef} from '@shopify/flash-list';
import {memo, useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Divider,
  EmptyState,
  IconButton,
  ListRow,
  Row,
} from '../../../Components';
import {SPACE} from '../../../constant';
import {useAppSelector, useLatest} from '../../../hooks';
import {selectSettings} from '../../../redux/catalogSlice';
import {StageNumber} from '../../Ticketing/StageNumber';
import {newStage, withStageAt, withoutStage} from './stagePlan';
import type {PlannedStage, StagePlan} from './stagePlan';
import {StageSheet} from './StageSheet';

const NOT_ANCHORED = {disabled: true};

interface Props {
  plan: StagePlan;
  onChange(plan: StagePlan): void;
}

export const StageList = ({plan, onChange}: Props): ReactNode => {
  const {t} = useTranslation();
  const {defaultRadiusM} = useAppSelector(selectSettings);
  const list = useRef<FlashListRef<PlannedStage>>(null);
  const [open, setOpen] = useState<{stage: PlannedStage; order: number} | null>(
    null,
  );
  const {stages} = plan;
  const seen = useRef(stages);
  const edit = useLatest((stage: PlannedStage, order: number) =>
    setOpen({stage, order}),
  );
  const move = useLatest((stage: PlannedStage, order: number) =>
    onChange(withStageAt(plan, stage, order)),
  );

  const followAdded = (): void => {
    const last = stages.at(-1);
    if (seen.current.every(({key}) => key !== last?.key)) {
      list.current?.scrollToEnd({animated: false});
    }
    seen.current = stages;
  };

  return (
    <View style={styles.fill}>
      <FlashList
        ref={list}
        data={stages}
        keyExtractor={({key}) => String(key)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NOT_ANCHORED}
        contentContainerStyle={styles.list}
        onContentSizeChange={followAdded}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="map-marker-path"
            title={t('routeEditor.noStages')}
            message={t('routeEditor.noStagesAdvice')}
          />
        }
        renderItem={({item, index}) => (
          <StageRow
            stage={item}
            order={index + 1}
            isLast={index === stages.length - 1}
            onOpen={edit}
            onMove={move}
          />
        )}
      />
      {open && (
        <StageSheet
          key={open.stage.key}
          {...open}
          plan={plan}
          onSave={(stage, order, thenInsert) => {
            const next = withStageAt(plan, stage, order);
            onChange(next);
            setOpen(
              thenInsert
                ? {stage: newStage(next, '', defaultRadiusM), order}
                : null,
            );
          }}
          onRemove={() => {
            onChange(withoutStage(plan, open.stage));
            setOpen(null);
          }}
          onClose={() => setOpen(null)}
        />
      )}
    </View>
  );
};

interface RowProps {
  stage: PlannedStage;
  order: number;
  isLast: boolean;
  onOpen(stage: PlannedStage, order: number): void;
  onMove(stage: PlannedStage, order: number): void;
}

const StageRow = memo(({stage, order, isLast, onOpen, onMove}: RowProps) => {
  const {t} = useTranslation();
  const {name, lat, radiusM} = stage.stop;
  return (
    <Row gap={0} style={styles.row}>
      <ListRow
        aria-label={t('stage.row', {order, name})}
        leading={<StageNumber order={order} />}
        title={name}
        subtitle={
          lat === null ? t('stage.unlocated') : t('stage.located', {radiusM})
        }
        chevron={false}
        onPress={() => onOpen(stage, order)}
        style={styles.fill}
      />
      <IconButton
        icon="arrow-up"
        size={20}
        color="muted"
        label={t('stage.up', {name})}
        disabled={order === 1}
        onPress={() => onMove(stage, order - 1)}
      />
      <IconButton
        icon="arrow-down"
        size={20}
        color="muted"
        label={t('stage.down', {name})}
        disabled={isLast}
        onPress={() => onMove(stage, order + 1)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  list: {paddingHorizontal: SPACE.gutter},
  row: {marginRight: -SPACE.small},
});
