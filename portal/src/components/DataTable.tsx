import {Group, Table, Text, VisuallyHidden} from '@mantine/core';
import type {Key, ReactNode} from 'react';
import classes from './DataTable.module.css';

export interface Column<Row> {
  header: string;
  cell: (row: Row) => ReactNode;
  /** Right-aligned, in figures of one width. */
  numeric?: boolean;
  /** Left out at tablet width. */
  wideOnly?: boolean;
  width?: number | string;
}

export interface DataTableProps<Row> {
  /** Names the table for screen readers. */
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  rowKey: (row: Row) => Key;
  /** Buttons at the end of a row. */
  actions?: (row: Row) => ReactNode;
  /** Shown in place of a table with no rows. */
  empty?: ReactNode;
  /** Past this height the rows scroll under the header. */
  maxHeight?: number;
}

export const DataTable = <Row,>({
  label,
  columns,
  rows,
  rowKey,
  actions,
  empty,
  maxHeight,
}: DataTableProps<Row>): ReactNode => {
  if (rows.length === 0) {
    return empty;
  }
  const cellProps = ({numeric, wideOnly}: Column<Row>): object => ({
    mod: {numeric},
    visibleFrom: wideOnly ? 'lg' : undefined,
  });
  return (
    <div
      className={classes.scroller}
      style={{maxHeight}}
      role="group"
      aria-label={label}
      tabIndex={0}>
      <Table
        stickyHeader={maxHeight !== undefined}
        className={classes.table}
        aria-label={label}>
        <Table.Thead>
          <Table.Tr>
            {columns.map(column => (
              <Table.Th
                key={column.header}
                scope="col"
                w={column.width}
                {...cellProps(column)}>
                {column.header}
              </Table.Th>
            ))}
            {actions && (
              <Table.Th scope="col" w={1}>
                <VisuallyHidden>Actions</VisuallyHidden>
              </Table.Th>
            )}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(row => (
            <Table.Tr key={rowKey(row)}>
              {columns.map(column => (
                <Table.Td key={column.header} {...cellProps(column)}>
                  {column.cell(row)}
                </Table.Td>
              ))}
              {actions && (
                <Table.Td>
                  <Group
                    gap={4}
                    justify="flex-end"
                    wrap="nowrap"
                    miw="max-content">
                    {actions(row)}
                  </Group>
                </Table.Td>
              )}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
};

/** A cell of two lines: a name, over what tells it from others. */
export const TwoLines = ({
  top,
  bottom,
}: {
  top: ReactNode;
  bottom: ReactNode;
}): ReactNode => (
  <div>
    <Text component="div" size="sm" fw={600}>
      {top}
    </Text>
    <Text component="div" size="xs" c="dimmed">
      {bottom}
    </Text>
  </div>
);
