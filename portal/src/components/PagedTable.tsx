import type {Page} from '@farestub/core/api/paging';
import {IconSearch} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import type {Reading} from '../api';
import {useListQuery} from '../hooks/useUrlParams';
import {DataTable} from './DataTable';
import type {DataTableProps} from './DataTable';
import {EmptyState} from './EmptyState';
import {Loaded} from './Loaded';
import {Paged} from './Paged';

interface Props<Row> extends Omit<DataTableProps<Row>, 'rows'> {
  reading: Reading<Page<Row>>;
  /** A filter other than the search is on, so no rows means no match. */
  isFiltered?: boolean;
}

export const NoMatch = (): ReactNode => (
  <EmptyState
    icon={IconSearch}
    title="Nothing matches"
    hint="Check the spelling, or clear the search and filters."
  />
);

export const PagedTable = <Row,>({
  reading,
  isFiltered,
  empty,
  ...table
}: Props<Row>): ReactNode => {
  const {search} = useListQuery();
  return (
    <Loaded reading={reading}>
      {({items, total}) => (
        <Paged total={total}>
          <DataTable
            {...table}
            rows={items}
            empty={search || isFiltered ? <NoMatch /> : empty}
          />
        </Paged>
      )}
    </Loaded>
  );
};
