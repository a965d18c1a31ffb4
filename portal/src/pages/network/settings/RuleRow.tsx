import type {FareRule} from '@farestub/core/model';
import {Box, Group, SegmentedControl, Text} from '@mantine/core';
import type {UseFormReturnType} from '@mantine/form';
import type {ReactNode} from 'react';
import {AmountInput} from '../../../forms';
import {TICKET_TYPE_LABELS} from '../../labels';
import {UnitInput} from '../UnitInput';
import {optionsOf} from '../labels';

export type RuleValues = {
  rules: (Omit<FareRule, 'value'> & {value: number | string | null})[];
  roundingStep: number | null;
};

type Kind = FareRule['valueKind'] | 'none';

const KINDS: Record<Kind, string> = {
  none: 'None',
  percent: 'Percent',
  flat: 'Amount',
};

const MEANINGS: Record<FareRule['type'], Record<Kind, string>> = {
  child: {
    none: 'Children pay the adult fare.',
    percent: 'This much off the adult fare.',
    flat: 'This much off the adult fare.',
  },
  concession: {
    none: 'Not sold. Passes still ride free.',
    percent: 'This much off, for students, seniors and disabled riders.',
    flat: 'This much off, for students, seniors and disabled riders.',
  },
  luggage: {
    none: 'Not sold.',
    percent: 'Each item costs this share of the adult fare.',
    flat: 'Each item costs this much.',
  },
};

export const SettingRow = ({
  title,
  hint,
  children,
}: {
  title: string;
  hint: string;
  children: ReactNode;
}): ReactNode => (
  <Group
    role="group"
    aria-label={title}
    align="flex-start"
    gap="sm"
    px="lg"
    py="md"
    style={{borderTop: '1px solid var(--fs-border)'}}>
    <Box flex="1 1 10rem">
      <Text size="sm" fw={700}>
        {title}
      </Text>
      <Text size="xs" c="dimmed">
        {hint}
      </Text>
    </Box>
    {children}
  </Group>
);

export const FIELD_WIDTH = '8.5rem';

interface Props {
  type: FareRule['type'];
  form: UseFormReturnType<RuleValues>;
}

export const RuleRow = ({type, form}: Props): ReactNode => {
  const {rules} = form.values;
  const index = rules.findIndex(each => each.type === type);
  const rule = rules[index];
  const kind = rule?.valueKind ?? 'none';
  const title = TICKET_TYPE_LABELS[type];

  const choose = (valueKind: Kind): void => {
    const others = rules.filter(each => each !== rule);
    // 20 percent is not 0.20, so the value starts afresh.
    const value = valueKind === 'flat' ? null : '';
    form.clearErrors();
    form.setFieldValue(
      'rules',
      valueKind === 'none'
        ? others
        : [...others, {id: rule?.id ?? type, type, valueKind, value}],
    );
  };
  const field = rule && {
    ...form.getInputProps(`rules.${index}.value`),
    'aria-label': `${title} ${KINDS[kind].toLowerCase()}`,
  };

  return (
    <SettingRow title={title} hint={MEANINGS[type][kind]}>
      <SegmentedControl
        aria-label={`${title} rule`}
        data={optionsOf(KINDS)}
        value={kind}
        onChange={chosen => choose(chosen as Kind)}
      />
      <Box w={FIELD_WIDTH}>
        {field &&
          (kind === 'flat' ? (
            <AmountInput {...field} />
          ) : (
            <UnitInput unit="%" {...field} />
          ))}
      </Box>
    </SettingRow>
  );
};
