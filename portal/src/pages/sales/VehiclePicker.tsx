import {MAX_PAGE_SIZE} from '@farestub/core/api/paging';
import {getSales} from '@farestub/core/api/reports';
import {LIMITS} from '@farestub/core/model';
import {Select} from '@mantine/core';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useRead} from '../../api';
import {getClearButtonProps} from '../../components/clearButton';
import {usePeriod} from '../../hooks';
import {vehicleOf} from '../labels';

/** Mantine's Select treats `''` as no selection, so option values carry a prefix. */
const OPTION_PREFIX = 'vehicle:';

interface Props {
  /** `null` selects all vehicles; `''` selects trips without a vehicle number. */
  value: string | null;
  onChange: (vehicleNo: string | null) => void;
}

/** Vehicle numbers exist only on trips, so the options come from the period's sales report. */
export const VehiclePicker = ({value, onChange}: Props): ReactNode => {
  const period = usePeriod();
  const [search, setSearch] = useState('');
  const [hasOpened, setHasOpened] = useState(false);
  const {data, failure} = useRead(
    getSales,
    hasOpened
      ? {
          query: {
            ...period,
            groupBy: 'vehicle',
            page: 1,
            pageSize: MAX_PAGE_SIZE,
          },
        }
      : null,
  );

  const reports = data?.reports ?? [];
  const vehicleNumbers = new Set(
    reports.flatMap(({rows}) => rows.map(({key}) => key)).sort(),
  );
  if (value !== null) {
    vehicleNumbers.add(value);
  }
  // A vehicle beyond the first MAX_PAGE_SIZE rows is selected by typing its number.
  const isTruncated = reports.some(
    ({rows, rowCount}) => rows.length < rowCount,
  );
  if (isTruncated && search.trim()) {
    vehicleNumbers.add(search.trim());
  }

  return (
    <Select
      aria-label="Vehicle"
      placeholder="All vehicles"
      searchable
      clearable
      allowDeselect={false}
      flex="1 1 10rem"
      maw="17rem"
      maxLength={LIMITS.codeLength}
      data={[...vehicleNumbers].map(vehicleNo => ({
        value: OPTION_PREFIX + vehicleNo,
        label: vehicleOf({vehicleNo}),
      }))}
      value={value === null ? null : OPTION_PREFIX + value}
      onChange={option => onChange(option?.slice(OPTION_PREFIX.length) ?? null)}
      onSearchChange={setSearch}
      onDropdownOpen={() => setHasOpened(true)}
      clearButtonProps={getClearButtonProps('Show all vehicles')}
      nothingFoundMessage={
        failure?.message ??
        (data ? 'No such vehicle ran in this period' : 'Loading…')
      }
    />
  );
};
