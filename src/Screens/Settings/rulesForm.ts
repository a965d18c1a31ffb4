import {z} from 'zod';
import type {Pricing} from '@farestub/core/fares';
import {fareRuleSchema, settingsSchema} from '@farestub/core/model';
import type {FareRule} from '@farestub/core/model';

export const RULE_TYPES = fareRuleSchema.shape.type.options;

const ruleOrOff = z.discriminatedUnion('valueKind', [
  z.object({valueKind: z.literal('off')}),
  fareRuleSchema,
]);

export const rulesFormSchema = z.object({
  child: ruleOrOff,
  concession: ruleOrOff,
  luggage: ruleOrOff,
  roundingStep: settingsSchema.shape.roundingStep,
});
export type RulesForm = z.infer<typeof rulesFormSchema>;

export const toRulesForm = ({rules, roundingStep}: Pricing): RulesForm => {
  const ruleFor = (type: FareRule['type']) =>
    rules.find(rule => rule.type === type) ?? {
      id: type,
      type,
      valueKind: 'off' as const,
      value: null,
    };
  return {
    child: ruleFor('child'),
    concession: ruleFor('concession'),
    luggage: ruleFor('luggage'),
    roundingStep,
  };
};

export const fromRulesForm = (form: RulesForm): Omit<Pricing, 'currency'> => ({
  roundingStep: form.roundingStep,
  rules: RULE_TYPES.map(type => form[type]).filter(
    rule => rule.valueKind !== 'off',
  ),
});
