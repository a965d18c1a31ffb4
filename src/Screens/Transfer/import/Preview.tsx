import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isBlocked} from '@farestub/core/import';
import type {ImportPlan, ImportResult} from '@farestub/core/import';
import {routeDetailsSchema} from '@farestub/core/model';
import {Banner, Button, FormInput, Screen} from '../../../Components';
import type {Offer} from '../../../Components';
import {SPACE} from '../../../constant';
import {
  useAction,
  useAppForm,
  useBackButton,
  useFormat,
  useServices,
} from '../../../hooks';
import type {ImportTarget} from '../../../service/transfer/routeImport';
import {JobProgress} from '../JobProgress';
import type {Job} from '../useJob';
import {PlanCounts, PlanList} from './PlanList';
import {TargetPicker} from './TargetPicker';

const routeNameSchema = routeDetailsSchema.pick({code: true, name: true});

export interface ParsedImport {
  /** `null` for pasted cells. */
  fileName: string | null;
  result: ImportResult;
  plan: ImportPlan;
}

interface Props {
  parsedImport: ParsedImport;
  applyJob: Job<[ImportPlan]>;
  /** The footer action when there is nothing to import. */
  changeSourceAction: Offer;
  onBack(): void;
}

export const Preview = ({
  parsedImport,
  applyJob,
  changeSourceAction,
  onBack,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const {number} = useFormat();
  const {transfer} = useServices();
  const {fileName, result} = parsedImport;
  const [{target, plan: basePlan}, setSelection] = useState<{
    target?: ImportTarget;
    plan: ImportPlan;
  }>(parsedImport);
  const changeTarget = useAction(async (newTarget: ImportTarget) =>
    setSelection({
      target: newTarget,
      plan: await transfer.planImport(result, newTarget),
    }),
  );
  useBackButton(onBack, !applyJob.busy);

  const [firstRoute] = result.routes;
  const unnamedRoute =
    result.routes.length === 1 &&
    !firstRoute?.brought.code &&
    !firstRoute?.brought.name
      ? firstRoute
      : undefined;
  const needsName = unnamedRoute && basePlan.changes[0]?.action === 'add';
  const nameForm = useAppForm({
    schema: routeNameSchema,
    defaultValues:
      fileName === null
        ? {code: '', name: ''}
        : {code: '', name: unnamedRoute?.name},
    onSubmit: (): Promise<void> => applyJob.run(plan),
  });
  const {code, name} = useWatch({control: nameForm.control});
  const plan = useMemo((): ImportPlan => {
    const labels = {
      code: code?.trim() || '?',
      name: name?.trim() || t('importRoutes.newRoute'),
    };
    return needsName
      ? {
          ...basePlan,
          changes: basePlan.changes.map(change => ({
            ...change,
            route: {...change.route, ...labels},
          })),
        }
      : basePlan;
  }, [code, name, needsName, basePlan, t]);
  const changedRouteCount = plan.changes.filter(
    ({action}) => action !== 'unchanged',
  ).length;

  const header = (
    <View style={styles.header}>
      {isBlocked(plan) ? (
        <Banner
          tone="danger"
          title={t('importRoutes.blocked')}
          message={t('importRoutes.blockedAdvice')}
        />
      ) : (
        changedRouteCount === 0 && (
          <Banner tone="success" title={t('importRoutes.upToDate')} />
        )
      )}
      {plan.changes.length > 1 && changedRouteCount > 0 && (
        <PlanCounts changes={plan.changes} />
      )}
      {unnamedRoute && (
        <TargetPicker
          contentKind={unnamedRoute.brought.stops ? 'stops' : 'fares'}
          target={target}
          change={basePlan.changes[0]}
          onSelect={changeTarget.run}
        />
      )}
      {needsName && (
        <View style={styles.nameFields}>
          <View style={styles.code}>
            <FormInput
              control={nameForm.control}
              name="code"
              label={t('routeEditor.code')}
              autoCapitalize="characters"
            />
          </View>
          <View style={styles.name}>
            <FormInput
              control={nameForm.control}
              name="name"
              label={t('routeEditor.name')}
              autoCapitalize="words"
            />
          </View>
        </View>
      )}
    </View>
  );

  const primaryButton =
    changedRouteCount === 0 ? (
      <Button {...changeSourceAction} variant="secondary" />
    ) : (
      <Button
        label={t('importRoutes.apply', {
          count: changedRouteCount,
          total: number(changedRouteCount),
        })}
        disabled={changeTarget.busy}
        onPress={needsName ? nameForm.submit : () => applyJob.run(plan)}
      />
    );

  return (
    <Screen
      title={t('importRoutes.preview')}
      subtitle={fileName ?? t('importRoutes.pasted')}
      onBack={applyJob.busy ? null : onBack}
      scroll={false}
      footer={
        <>
          {applyJob.failure && (
            <Banner tone="danger" title={applyJob.failure.message} />
          )}
          {applyJob.busy ? (
            <JobProgress
              label={t('importRoutes.saving')}
              fraction={applyJob.progressFraction}
            />
          ) : (
            primaryButton
          )}
        </>
      }>
      <PlanList plan={plan} header={header} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {gap: SPACE.gap, paddingBottom: SPACE.small},
  nameFields: {flexDirection: 'row', gap: SPACE.gap},
  code: {flex: 2},
  name: {flex: 3},
});
