import type {RequestOf} from '@farestub/core/api/endpoint';
import {exportCsv} from '@farestub/core/api/reports';
import type {ExportName} from '@farestub/core/api/reports';
import type {Period} from '@farestub/core/time';
import type {ReactNode} from 'react';
import {DownloadButton} from '../../components';

interface Props {
  name: ExportName;
  filter: Period & Partial<RequestOf<typeof exportCsv>['query']>;
  label?: string;
}

export const ExportButton = ({name, filter, label}: Props): ReactNode => (
  <DownloadButton
    endpoint={exportCsv}
    request={{params: {name}, query: {groupBy: 'day', ...filter}}}
    fileName={`${name}-${filter.from}-to-${filter.to}.csv`}
    label={label}
  />
);
