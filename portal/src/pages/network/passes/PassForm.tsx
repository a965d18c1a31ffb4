import {savePass} from '@farestub/core/api/network';
import type {Pass, RouteSummary} from '@farestub/core/model';
import {
  Checkbox,
  NativeSelect,
  Pill,
  SimpleGrid,
  TextInput,
} from '@mantine/core';
import type {UseFormReturnType} from '@mantine/form';
import {useMap} from '@mantine/hooks';
import type {ReactNode} from 'react';
import {Lookup} from '../../../components';
import {FormModal} from '../../../forms';
import {SAVED} from '../editor/useEditor';
import {optionsOf, routeTitle} from '../labels';
import {useSavePass} from './useSavePass';

export const PASS_KINDS: Record<Pass['kind'], string> = {
  monthly: 'Monthly',
  concession: 'Concession',
};

export interface PassRecord {
  pass: Pass;
  version: number | null;
  routes: RouteSummary[];
}

const PassRoutes = ({
  form,
  routes,
}: {
  form: UseFormReturnType<{pass: Pass}>;
  routes: RouteSummary[];
}): ReactNode => {
  const titles = useMap(routes.map(route => [route.id, routeTitle(route)]));
  const {allRoutes, routeIds} = form.values.pass;
  return (
    <>
      <Checkbox
        label="Valid on all routes"
        {...form.getInputProps('pass.allRoutes', {type: 'checkbox'})}
      />
      {!allRoutes && (
        <Lookup
          of="route"
          label="Add a route"
          placeholder="Search by code or name"
          description={
            routeIds.length === 0 &&
            'Until it has one, the pass is refused on every bus.'
          }
          error={form.errors['pass.routeIds']}
          value={null}
          onChange={route => {
            if (route && !routeIds.includes(route.value)) {
              titles.set(route.value, route.label);
              form.insertListItem('pass.routeIds', route.value);
            }
          }}
        />
      )}
      {!allRoutes && routeIds.length > 0 && (
        <Pill.Group>
          {routeIds.map((id, index) => {
            const title = titles.get(id) ?? 'A deleted route';
            return (
              <Pill
                key={id}
                size="lg"
                fz="sm"
                maw="100%"
                bg="var(--fs-quiet)"
                withRemoveButton
                removeButtonProps={{
                  'aria-label': `Remove ${title}`,
                  'aria-hidden': false,
                  tabIndex: 0,
                }}
                onRemove={() => form.removeListItem('pass.routeIds', index)}>
                {title}
              </Pill>
            );
          })}
        </Pill.Group>
      )}
    </>
  );
};

export const PassForm = ({
  pass,
  version,
  routes,
  onClose,
}: PassRecord & {onClose: () => void}): ReactNode => {
  const save = useSavePass(version);
  return (
    <FormModal
      title={version === null ? 'New pass' : `Edit pass ${pass.number}`}
      submitLabel="Save"
      done={SAVED}
      size="lg"
      schema={savePass.body.pick({pass: true})}
      initialValues={{pass}}
      onSubmit={parsed => save(parsed.pass)}
      onClose={onClose}>
      {form => (
        <>
          <SimpleGrid cols={2}>
            <TextInput
              label="Number"
              description="Case, spaces and dashes don't count."
              autoComplete="off"
              data-autofocus
              {...form.getInputProps('pass.number')}
            />
            <NativeSelect
              label="Kind"
              data={optionsOf(PASS_KINDS)}
              {...form.getInputProps('pass.kind')}
            />
            <TextInput
              label="First day"
              type="date"
              {...form.getInputProps('pass.validFrom')}
            />
            <TextInput
              label="Last day"
              type="date"
              {...form.getInputProps('pass.validTo')}
            />
          </SimpleGrid>
          <TextInput
            label="Holder (optional)"
            autoComplete="off"
            {...form.getInputProps('pass.holderNote')}
          />
          <PassRoutes form={form} routes={routes} />
        </>
      )}
    </FormModal>
  );
};
