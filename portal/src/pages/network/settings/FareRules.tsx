import {PAID_TYPES, unitFare} from '@farestub/core/fares';
import {fareField, fareRuleSchema, settingsSchema} from '@farestub/core/model';
import {plainAmount, wholeUnit} from '@farestub/core/money';
import {Grid, Group, Stack, Text} from '@mantine/core';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {Panel} from '../../../components';
import {AmountInput} from '../../../forms';
import {useFormat} from '../../../hooks';
import {TICKET_TYPE_LABELS} from '../../labels';
import {EditorForm} from '../editor/EditorForm';
import {FIELD_WIDTH, RuleRow, SettingRow} from './RuleRow';
import type {RuleValues} from './RuleRow';
import {useSettingsEditor} from './useSettingsEditor';
import type {PartProps} from './useSettingsEditor';

const schema = settingsSchema.pick({rules: true, roundingStep: true});

/** Not round, so that the rounding shows. */
const EXAMPLE_UNITS = 17;

const Example = ({rules, roundingStep}: RuleValues): ReactNode => {
  const {currency, money} = useFormat();
  const [typed, setTyped] = useState<number | null>(
    EXAMPLE_UNITS * wholeUnit(currency),
  );
  const adult = fareField.safeParse(typed).data;

  return (
    <Panel title="Try it" description="What a phone would charge.">
      <AmountInput
        label="For an adult fare of"
        value={typed}
        onChange={setTyped}
      />
      <Stack component="dl" gap="xs" mt="lg" mb={0}>
        {PAID_TYPES.map(type => {
          const pricing = schema.safeParse({
            roundingStep,
            rules: rules.filter(rule => rule.type === type),
          }).data;
          const fare =
            pricing && adult !== undefined
              ? unitFare({...pricing, currency}, type, adult)
              : undefined;
          return (
            <Group key={type} justify="space-between" mih="2rem">
              <Text component="dt" size="sm" fw={600}>
                {TICKET_TYPE_LABELS[type]}
              </Text>
              {typeof fare === 'number' ? (
                <Text component="dd" size="xl" fw={800} lh={1}>
                  {money(fare)}
                </Text>
              ) : (
                <Text component="dd" size="sm" c="dimmed">
                  {fare === null ? 'Not sold' : '–'}
                </Text>
              )}
            </Group>
          );
        })}
      </Stack>
    </Panel>
  );
};

export const FareRules = ({saved}: PartProps): ReactNode => {
  const {currency, marks} = useFormat();
  const editor = useSettingsEditor({
    saved,
    schema,
    names: {rules: 'fare rules', roundingStep: 'rounding'},
    valuesOf: ({settings: {rules, roundingStep}}): RuleValues => ({
      rules,
      roundingStep,
    }),
    apply: (pricing, to) => ({...to, settings: {...to.settings, ...pricing}}),
  });
  const {form} = editor;

  return (
    <EditorForm editor={editor}>
      <Grid gutter="lg">
        <Grid.Col span={{base: 12, lg: 8}}>
          <Panel
            flush
            title="Discounts and luggage"
            description="Worked out from each ride's adult fare.">
            {fareRuleSchema.shape.type.options.map(type => (
              <RuleRow key={type} type={type} form={form} />
            ))}
            <SettingRow
              title="Rounding"
              hint="Child fares go to the nearest multiple of this, and so does a luggage percentage once you set it. A concession rounds down, so that a discount set by law is never short.">
              <AmountInput
                aria-label="Round to"
                w={FIELD_WIDTH}
                placeholder={plainAmount(
                  wholeUnit(currency),
                  currency,
                  marks.decimal,
                )}
                {...form.getInputProps('roundingStep')}
              />
            </SettingRow>
          </Panel>
        </Grid.Col>
        <Grid.Col span={{base: 12, lg: 4}} display="grid">
          <Example {...form.values} />
        </Grid.Col>
      </Grid>
    </EditorForm>
  );
};
