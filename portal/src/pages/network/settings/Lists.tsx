import {
  LIMITS,
  expenseTypeSchema,
  routeGroupSchema,
} from '@farestub/core/model';
import type {ExpenseType, RouteGroup} from '@farestub/core/model';
import {sortNaturally} from '@farestub/core/text';
import {NativeSelect} from '@mantine/core';
import {IconFolders, IconReceipt} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {EmptyState, TextLink} from '../../../components';
import {optionsOf} from '../labels';
import {NamedList} from './NamedList';
import type {PartProps} from './useSettingsEditor';

const GROUP_KINDS: Record<RouteGroup['kind'], string> = {
  depot: 'Depot',
  location: 'Location',
  destination: 'Destination',
  custom: 'Other',
};

export const Groups = ({saved}: PartProps): ReactNode => (
  <NamedList<RouteGroup>
    title="Route groups"
    description="Conductors browse routes by group. A route's group is set on its own page."
    noun="group"
    consequence="Its routes stay, with no group."
    limit={LIMITS.groups}
    items={sortNaturally(saved.settings.groups, group => group.name)}
    schema={routeGroupSchema}
    blank={id => ({id, name: '', kind: 'depot'})}
    revise={({groups}, edit) => ({groups: edit(groups)})}
    columns={[
      {header: 'Kind', cell: group => GROUP_KINDS[group.kind]},
      {
        header: 'Routes',
        cell: ({id}) => (
          <TextLink to={`/routes?group=${id}`}>See its routes</TextLink>
        ),
      },
    ]}
    fields={form => (
      <NativeSelect
        label="Kind"
        data={optionsOf(GROUP_KINDS)}
        {...form.getInputProps('kind')}
      />
    )}
    empty={
      <EmptyState
        icon={IconFolders}
        title="No groups yet"
        hint="With many routes, add a group for each depot, town or destination."
      />
    }
  />
);

export const ExpenseTypes = ({saved}: PartProps): ReactNode => (
  <NamedList<ExpenseType>
    title="Expense types"
    description="What a conductor may pay for out of a trip's cash."
    noun="expense type"
    consequence="Conductors can no longer choose it. Past expenses keep its name."
    limit={LIMITS.expenseTypes}
    items={saved.settings.expenseTypes}
    schema={expenseTypeSchema}
    blank={id => ({id, name: ''})}
    revise={({expenseTypes}, edit) => ({expenseTypes: edit(expenseTypes)})}
    empty={
      <EmptyState
        icon={IconReceipt}
        title="No expense types yet"
        hint="Add some, such as Fuel, Toll and Driver wage, so that conductors can log expenses."
      />
    }
  />
);
