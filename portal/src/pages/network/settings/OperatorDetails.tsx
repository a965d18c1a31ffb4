import {operatorSettingsSchema} from '@farestub/core/api/network';
import {currencySchema, radiusField} from '@farestub/core/model';
import {currencyOf, listCurrencies} from '@farestub/core/money';
import {
  Alert,
  Autocomplete,
  Select,
  SimpleGrid,
  TextInput,
} from '@mantine/core';
import type {FocusEvent, ReactNode} from 'react';
import {Panel} from '../../../components';
import {useAccount} from '../../../session/account';
import {UnitInput} from '../UnitInput';
import {EditorForm} from '../editor/EditorForm';
import {useSettingsEditor} from './useSettingsEditor';
import type {PartProps} from './useSettingsEditor';

const schema = operatorSettingsSchema
  .pick({name: true, timeZone: true})
  .extend({currency: currencySchema.shape.code, defaultRadiusM: radiusField});

const CURRENCIES = listCurrencies().map(({code, name}) => ({
  value: code,
  label: `${code} · ${name}`,
}));

// Suggestions only: browsers list some zones under former names, such as Asia/Calcutta.
const TIME_ZONES = Intl.supportedValuesOf('timeZone');

const selectAll = (event: FocusEvent<HTMLInputElement>): void =>
  event.currentTarget.select();

export const OperatorDetails = ({saved}: PartProps): ReactNode => {
  const {operator, counts} = useAccount();
  const editor = useSettingsEditor({
    saved,
    schema,
    names: {
      name: 'name',
      timeZone: 'time zone',
      currency: 'currency',
      defaultRadiusM: 'default radius',
    },
    valuesOf: ({name, timeZone, settings: {currency, defaultRadiusM}}) => ({
      name,
      timeZone,
      currency: currency.code,
      defaultRadiusM,
    }),
    apply: (
      {currency: code, defaultRadiusM, ...details},
      {settings, version},
    ) => {
      const currency = currencyOf(code);
      // The step is in minor units, which other decimals would make another amount.
      const roundingStep =
        currency.decimals === settings.currency.decimals
          ? settings.roundingStep
          : null;
      return {
        ...details,
        version,
        settings: {...settings, currency, defaultRadiusM, roundingStep},
      };
    },
  });
  const {values, getInputProps} = editor.form;
  const former = saved.settings.currency.code;

  return (
    <EditorForm editor={editor}>
      <Panel
        title="Operator"
        description={`Your operator code, ${operator.code}, does not change.`}>
        <SimpleGrid cols={{base: 1, xs: 2}} spacing="lg">
          <TextInput
            label="Name"
            description="Shown on the phones and in mail."
            {...getInputProps('name')}
          />
          <Select
            label="Currency"
            description="Choose it before you set or import fares."
            searchable
            allowDeselect={false}
            nothingFoundMessage="No such currency"
            data={CURRENCIES}
            {...getInputProps('currency')}
            onFocus={selectAll}
          />
          <Autocomplete
            label="Time zone"
            description="For the times shown in this portal, and the days of bookings."
            data={TIME_ZONES}
            limit={50}
            {...getInputProps('timeZone')}
            onFocus={selectAll}
          />
          <UnitInput
            label="Default radius"
            unit="m"
            description="For new stages: within it, the bus has arrived."
            {...getInputProps('defaultRadiusM')}
          />
        </SimpleGrid>
        {values.currency !== former && counts.routes > 0 && (
          <Alert color="yellow" mt="lg">
            Fares are not converted: 10 {former} becomes 10 {values.currency}.
            Past trips keep their currency.
          </Alert>
        )}
      </Panel>
    </EditorForm>
  );
};
