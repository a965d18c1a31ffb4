import {FLAG_KINDS, listFlags} from '@farestub/core/api/flags';
import {IconCircleCheck} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {useRead} from '../../api';
import {
  EmptyState,
  FilterSelect,
  Loaded,
  Page,
  Paged,
  Panel,
  Segments,
} from '../../components';
import {choiceOf, useListQuery, useUrlParams} from '../../hooks';
import {FlagList} from './FlagList';
import {FLAG_WORDS} from './flagKinds';

const REFRESH_MS = 30_000;

export const Attention = (): ReactNode => {
  const [params] = useUrlParams();
  const isOpen = params.status !== 'settled';
  const kind = choiceOf(FLAG_KINDS, params.kind);
  const flags = useRead(
    listFlags,
    {query: {...useListQuery(), status: isOpen ? 'open' : 'settled', kind}},
    {everyMs: REFRESH_MS},
  );
  const kinds = FLAG_KINDS.map(name => {
    const open = isOpen && flags.data?.openByKind[name];
    return [name, FLAG_WORDS[name].title + (open ? ` (${open})` : '')];
  });

  return (
    <Page
      title="Needs attention"
      description="Refunds due, and records that don't add up. Look into each one, then settle it with a note.">
      <Panel
        flush
        actions={
          <>
            <Segments
              label="Status"
              param="status"
              options={{open: 'Open', settled: 'Settled'}}
            />
            <FilterSelect
              label="Kind"
              param="kind"
              options={{all: 'All kinds', ...Object.fromEntries(kinds)}}
            />
          </>
        }>
        <Loaded reading={flags}>
          {({items, total}) => (
            <Paged total={total}>
              <FlagList flags={items} />
              {total === 0 && (
                <EmptyState
                  icon={IconCircleCheck}
                  tone={isOpen ? 'green' : 'gray'}
                  title={`Nothing ${kind ? 'of this kind ' : ''}${isOpen ? 'needs attention' : 'has been settled'}`}
                  hint="Tickets, payments and bookings are checked as they arrive."
                />
              )}
            </Paged>
          )}
        </Loaded>
      </Panel>
    </Page>
  );
};
