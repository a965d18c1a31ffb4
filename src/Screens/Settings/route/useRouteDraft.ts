import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  FareMatrix,
  LIMITS,
  fareField,
  nameField,
  packedRouteSchema,
  routeDetailsSchema,
  unpackRoute,
} from '@farestub/core/model';
import type {PackedRoute} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {toInstant} from '@farestub/core/time';
import {useAppForm, useAppSelector, useServices} from '../../../hooks';
import type {AppForm} from '../../../hooks';
import {describeError} from '../../../i18n/messages';
import {selectSettings} from '../../../redux/catalogSlice';
import {faresOf, newStage, planOf, stopsOf, withStageAt} from './stagePlan';
import type {StagePlan} from './stagePlan';

export const PARTS = ['details', 'stages', 'fares'] as const;
export type Part = (typeof PARTS)[number];

const details = routeDetailsSchema.omit({updatedAt: true});

// With a matrix the formula's fields are hidden, so they can't be what is wrong.
const formSchema = z.discriminatedUnion('fareMode', [
  details.extend({fareMode: z.literal('perStage')}),
  details.extend({
    fareMode: z.literal('matrix'),
    baseFare: fareField.catch(0),
    perStageFare: fareField.catch(0),
  }),
]);

export interface RouteDraft {
  form: AppForm<z.input<typeof formSchema>, z.output<typeof formSchema>>;
  plan: StagePlan;
  setPlan(plan: StagePlan): void;
  /** The name being typed for the next stage. */
  nextName: string;
  setNextName(name: string): void;
  addStage(): void;
  stageError: string | undefined;
  part: Part;
  showPart(part: Part): void;
  /** Checks the parts up to `last`, and shows the first that needs mending. */
  check(last: Part): Promise<boolean>;
  save(): Promise<void>;
  dirty: boolean;
  /** Notes a change that the plan doesn't hold yet. */
  touch(): void;
}

export const useRouteDraft = (
  held: PackedRoute | null,
  onSaved: () => void,
): RouteDraft => {
  const {t} = useTranslation();
  const {editing, ports} = useServices();
  const {defaultRadiusM} = useAppSelector(selectSettings);
  const [id] = useState(() => held?.id ?? editing.newId());
  const [part, showPart] = useState<Part>('details');
  const [plan, holdPlan] = useState(() =>
    held
      ? planOf(held.stages, unpackRoute(held).fares)
      : planOf([], new FareMatrix(0)),
  );
  const [touched, setTouched] = useState(false);
  const [nextName, holdNextName] = useState('');
  const [stageError, setStageError] = useState<string>();
  const hasNextName = nextName.trim() !== '';

  const setPlan = (next: StagePlan): void => {
    holdPlan(next);
    setTouched(true);
    setStageError(undefined);
  };

  /** A name that was typed and not yet added counts as the last stage. */
  const wholePlan = (): StagePlan => {
    if (!hasNextName) {
      return plan;
    }
    const max = LIMITS.stagesPerRoute;
    if (plan.stages.length >= max) {
      throw new Refusal('tooManyStages', `At most ${max} stages`, {max});
    }
    const stage = newStage(plan, nameField.parse(nextName), defaultRadiusM);
    return withStageAt(plan, stage, plan.stages.length + 1);
  };

  const takeNextName = (): StagePlan | null => {
    try {
      const whole = wholePlan();
      if (whole !== plan) {
        setPlan(whole);
        holdNextName('');
      }
      return whole;
    } catch (error) {
      setStageError(describeError(t, error));
      return null;
    }
  };

  const form = useAppForm({
    schema: formSchema,
    defaultValues: held
      ? formSchema.parse(held)
      : {
          id,
          groupId: null,
          code: '',
          name: '',
          fareMode: 'perStage',
          baseFare: undefined,
          perStageFare: undefined,
        },
    refusalFields: {fareTooLarge: 'perStageFare'},
    onSubmit: async values => {
      const whole = wholePlan();
      const route = {
        ...values,
        updatedAt: toInstant(ports.clock.nowMs()),
        stages: stopsOf(whole),
        fares: faresOf(whole).pack(),
      };
      const issue = packedRouteSchema.safeParse({...route, fares: ''}).error
        ?.issues[0];
      if (issue?.code === 'custom') {
        showPart('fares');
        throw new Refusal(issue.params?.code, issue.message);
      }
      await editing.saveRoutes([route]);
      onSaved();
    },
  });

  const isSound: Record<Part, () => Promise<boolean> | boolean> = {
    details: () => form.trigger(['code', 'name']),
    stages: () => {
      const whole = takeNextName();
      if (whole && whole.stages.length < 2) {
        setStageError(t('routeEditor.tooFewStages'));
        return false;
      }
      return whole !== null;
    },
    fares: () => form.trigger(['baseFare', 'perStageFare']),
  };

  const check = async (last: Part): Promise<boolean> => {
    for (const each of PARTS.slice(0, PARTS.indexOf(last) + 1)) {
      if (!(await isSound[each]())) {
        ports.haptics.play('warning');
        showPart(each);
        return false;
      }
    }
    return true;
  };

  return {
    form,
    plan,
    setPlan,
    nextName,
    setNextName(name) {
      holdNextName(name);
      setStageError(undefined);
    },
    addStage: () =>
      hasNextName ? takeNextName() : setStageError(t('refusals.required')),
    stageError,
    part,
    showPart,
    check,
    save: async () => ((await check('fares')) ? form.submit() : undefined),
    dirty: form.dirty || touched || hasNextName,
    touch: () => setTouched(true),
  };
};
