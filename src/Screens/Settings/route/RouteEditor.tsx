import {useEffect} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import type {PackedRoute} from '@farestub/core/model';
import {Button, Loaded, Screen, SegmentedTabs} from '../../../Components';
import {SPACE} from '../../../constant';
import {
  useAppNavigation,
  useLeaveGuard,
  useLoader,
  useServices,
  useToast,
} from '../../../hooks';
import {useKeyboardShown} from '../../../hooks/useKeyboardShown';
import type {ScreenProps} from '../../../Navigations/types';
import {useDeletion} from '../useDeletion';
import {DetailsPart} from './DetailsPart';
import {FaresPart} from './FaresPart';
import {NextStage} from './NextStage';
import {StageList} from './StageList';
import {PARTS, useRouteDraft} from './useRouteDraft';
import type {Part} from './useRouteDraft';

export const RouteEditor = ({route}: ScreenProps<'RouteEditor'>): ReactNode =>
  route.params.routeId ? (
    <HeldRoute id={route.params.routeId} />
  ) : (
    <Editor held={null} />
  );

const HeldRoute = ({id}: {id: string}): ReactNode => {
  const {t} = useTranslation();
  const {catalog} = useServices();
  const loader = useLoader(() => catalog.route(id), [id]);
  return loader.data ? (
    <Editor held={loader.data} />
  ) : (
    <Screen title={t('routeEditor.edit')}>
      <Loaded loader={loader}>{() => null}</Loaded>
    </Screen>
  );
};

const Editor = ({held}: {held: PackedRoute | null}): ReactNode => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {editing} = useServices();
  const toast = useToast();
  const typing = useKeyboardShown();
  const draft = useRouteDraft(held, () => {
    toast(t('routeEditor.saved'), 'success');
    navigation.goBack();
  });
  const {form, part, plan} = draft;
  const deletion = useDeletion(
    held?.code ?? '',
    t('routeEditor.deletion'),
    async () => {
      await editing.deleteRoute(form.getValues('id'));
      navigation.goBack();
    },
  );
  useLeaveGuard(draft.dirty, form, deletion);

  // The form clears a mended field by itself only once it has been submitted.
  const {watch, getFieldState, trigger} = form;
  useEffect(
    () =>
      watch((_, {name}) => {
        if (name && getFieldState(name).invalid) {
          void trigger(name);
        }
      }).unsubscribe,
    [getFieldState, trigger, watch],
  );

  const show = (next: Part): void => {
    Keyboard.dismiss();
    draft.showPart(next);
  };
  // A new route is led through its parts in turn.
  const next = held ? undefined : PARTS[PARTS.indexOf(part) + 1];
  const mainButton = next ? (
    <Button
      label={t('common.continue')}
      onPress={async () => (await draft.check(part)) && show(next)}
    />
  ) : (
    <Button
      label={t('routeEditor.save')}
      busy={form.busy}
      onPress={draft.save}
    />
  );

  return (
    <Screen
      title={t(held ? 'routeEditor.edit' : 'routeEditor.new')}
      subtitle={held ? `${held.code} · ${held.name}` : undefined}
      action={
        held
          ? {
              label: t('routeEditor.delete'),
              icon: 'trash-can-outline',
              onPress: deletion.run,
            }
          : undefined
      }
      scroll={false}
      padded={false}
      header={
        <SegmentedTabs
          label={t('routeEditor.partsLabel')}
          options={PARTS.map(value => ({
            value,
            label:
              value === 'stages' && plan.stages.length > 0
                ? t('routeEditor.stagesCounted', {total: plan.stages.length})
                : t(`routeEditor.parts.${value}`),
          }))}
          value={part}
          onChange={show}
        />
      }
      footer={
        <>
          {part === 'stages' && <NextStage draft={draft} />}
          {!(part === 'stages' && typing) && mainButton}
        </>
      }>
      <Pane shown={part === 'details'}>
        <DetailsPart draft={draft} />
      </Pane>
      {part === 'stages' && <StageList plan={plan} onChange={draft.setPlan} />}
      <Pane shown={part === 'fares'}>
        <FaresPart draft={draft} />
      </Pane>
    </Screen>
  );
};

/** Stays mounted while hidden, so that its fields keep text that they can't read. */
const Pane = ({
  shown,
  children,
}: {
  shown: boolean;
  children: ReactNode;
}): ReactNode => (
  <ScrollView
    aria-hidden={!shown}
    keyboardShouldPersistTaps="handled"
    style={!shown && styles.hidden}
    contentContainerStyle={styles.pane}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  hidden: {display: 'none'},
  pane: {padding: SPACE.gutter, paddingTop: SPACE.small, gap: SPACE.gap},
});
