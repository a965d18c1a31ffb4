import type {Problem} from '@farestub/core/import';
import {Badge, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {DataTable} from '../../components';
import type {Column} from '../../components';

const formatLocation = ({source, row}: Problem): string =>
  row === null
    ? (source ?? '–')
    : source
      ? `${source}, row ${row}`
      : `Row ${row}`;

const WRAPPING = {size: 'sm', style: {overflowWrap: 'anywhere'}} as const;

const COLUMNS: Column<Problem>[] = [
  {
    header: 'Kind',
    width: 1,
    cell: ({severity}) =>
      severity === 'error' ? (
        <Badge color="red">Error</Badge>
      ) : (
        <Badge color="yellow">Warning</Badge>
      ),
  },
  {
    header: 'Where',
    width: '22%',
    cell: problem => (
      <Text {...WRAPPING} fw={600}>
        {formatLocation(problem)}
      </Text>
    ),
  },
  {
    header: 'Problem',
    cell: ({message}) => <Text {...WRAPPING}>{message}</Text>,
  },
];

const COLUMNS_WITHOUT_LOCATION = COLUMNS.filter(
  ({header}) => header !== 'Where',
);

const hasLocation = ({source, row}: Problem): boolean =>
  source !== null || row !== null;

export const ProblemList = ({
  problems,
  maxHeight,
}: {
  problems: Problem[];
  maxHeight?: number;
}): ReactNode => (
  <DataTable
    label="Problems"
    columns={problems.some(hasLocation) ? COLUMNS : COLUMNS_WITHOUT_LOCATION}
    rows={problems}
    rowKey={problem => problems.indexOf(problem)}
    maxHeight={maxHeight}
  />
);
