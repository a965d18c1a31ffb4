import {listAudits} from '@farestub/core/api/reports';
import type {AuditRow} from '@farestub/core/api/reports';
import {AUDIT_KINDS} from '@farestub/core/model';
import {Group} from '@mantine/core';
import {IconHistory} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {useRead} from '../../api';
import {
  EmptyState,
  FilterSelect,
  Page,
  PagedTable,
  Panel,
  PeriodPicker,
  TextLink,
  TwoLines,
} from '../../components';
import type {Column} from '../../components';
import {
  choiceOf,
  useFormat,
  useListQuery,
  usePeriod,
  useUrlParams,
} from '../../hooks';
import {deviceLink} from '../labels';
import {ExportButton} from '../sales/ExportButton';
import {AUDIT_LABELS, describeAudit} from './auditWords';

export const AuditTrail = (): ReactNode => {
  const format = useFormat();
  const [params] = useUrlParams();
  const filter = {...usePeriod(), kind: choiceOf(AUDIT_KINDS, params.kind)};
  const audits = useRead(listAudits, {query: {...useListQuery(), ...filter}});
  const columns: Column<AuditRow>[] = [
    {header: 'When', width: 196, cell: row => format.dateTime(row.at)},
    {
      header: 'What',
      cell: row => (
        <TwoLines
          top={AUDIT_LABELS[row.kind]}
          bottom={describeAudit(row, format)}
        />
      ),
    },
    {
      header: 'Signed in on the phone',
      cell: row => (
        <TwoLines
          top={row.staffName ?? 'Nobody'}
          bottom={
            <TextLink to={deviceLink(row.deviceId)} size="xs" fw={500}>
              {row.deviceId}
            </TextLink>
          }
        />
      ),
    },
  ];
  return (
    <Page
      title="Audit trail"
      description="What was done on the phones with the PIN, and what happened to their clocks and storage."
      actions={<ExportButton name="audits" filter={filter} />}>
      <Group gap="xs">
        <PeriodPicker />
        <FilterSelect
          label="Kind of event"
          param="kind"
          options={{all: 'All events', ...AUDIT_LABELS}}
        />
      </Group>
      <Panel flush>
        <PagedTable
          label="Audit trail"
          reading={audits}
          columns={columns}
          rowKey={row => row.id}
          actions={row =>
            row.tripId && <TextLink to={`/trips/${row.tripId}`}>Trip</TextLink>
          }
          empty={
            <EmptyState
              icon={IconHistory}
              title="Nothing recorded in this period"
              hint="Choose other days, or another kind of event."
            />
          }
        />
      </Panel>
    </Page>
  );
};
