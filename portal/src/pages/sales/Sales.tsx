import {SALES_GROUPS, getSales} from '@farestub/core/api/reports';
import type {SalesFilter} from '@farestub/core/api/reports';
import {Group} from '@mantine/core';
import {shallowEqual} from '@mantine/hooks';
import {IconChartBar} from '@tabler/icons-react';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useRead} from '../../api';
import {EmptyState, Loaded, Page, Panel, Segments} from '../../components';
import {choiceOf, useListQuery, useUrlParams} from '../../hooks';
import {ExportButton} from './ExportButton';
import {SalesReport} from './SalesReport';
import {TripFilters, useTripFilter} from './TripFilters';

export const Sales = (): ReactNode => {
  const [params] = useUrlParams();
  const {page, pageSize} = useListQuery();
  const filter: SalesFilter = {
    ...useTripFilter(),
    groupBy: choiceOf(SALES_GROUPS, params.by) ?? 'day',
  };
  const sales = useRead(getSales, {query: {...filter, page, pageSize}});

  // While the next report loads, the rows on show still belong to the last filter.
  const [shownFilter, setShownFilter] = useState(filter);
  const answered = sales.isOutdated ? shownFilter : filter;
  if (!shallowEqual(answered, shownFilter)) {
    setShownFilter(answered);
  }

  return (
    <Page
      title="Sales"
      description="A trip and all its tickets count on the day that it started. Voided tickets count nowhere."
      actions={
        <>
          <ExportButton name="sales" filter={filter} label="Export sales" />
          <ExportButton name="tickets" filter={filter} label="Export tickets" />
        </>
      }>
      <TripFilters />
      <Loaded reading={sales}>
        {({reports}) => {
          const report =
            reports.find(({currency}) => currency.code === params.currency) ??
            reports[0];
          return report ? (
            <>
              {reports.length > 1 && (
                <Group>
                  <Segments
                    label="Currency"
                    param="currency"
                    options={Object.fromEntries(
                      reports.map(({currency: {code}}) => [
                        code,
                        `Sold in ${code}`,
                      ]),
                    )}
                  />
                </Group>
              )}
              <SalesReport report={report} filter={answered} />
            </>
          ) : (
            <Panel>
              <EmptyState
                icon={IconChartBar}
                title="No sales in this period"
                hint="Choose other days, or clear the filters."
              />
            </Panel>
          );
        }}
      </Loaded>
    </Page>
  );
};
