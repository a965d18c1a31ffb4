import {
  RECEIPT_OUTCOMES,
  getMerchant,
  listPayments,
} from '@farestub/core/api/payments';
import type {Receipt, ReceiptOutcome} from '@farestub/core/api/payments';
import {Badge} from '@mantine/core';
import {IconWallet} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {useRead} from '../../api';
import {
  EmptyState,
  FilterSelect,
  Loaded,
  Page,
  PagedTable,
  Panel,
  SearchInput,
  TextLink,
  TwoLines,
} from '../../components';
import type {Column} from '../../components';
import {choiceOf, useFormat, useListQuery, useUrlParams} from '../../hooks';
import type {ToneName} from '../../theme/palette';
import {WalletSetup} from './WalletSetup';

const REFRESH_MS = 30_000;

const OUTCOME_LABELS: Record<ReceiptOutcome, string> = {
  ticketed: 'Ticket issued',
  awaitingTicket: 'Awaiting ticket',
  noTicket: 'No ticket',
  refundDue: 'Refund due',
};

const OUTCOME_TONES: Record<ReceiptOutcome, ToneName> = {
  ticketed: 'green',
  awaitingTicket: 'gray',
  noTicket: 'yellow',
  refundDue: 'red',
};

export const Payments = (): ReactNode => {
  const {dateTime, money} = useFormat();
  const [params] = useUrlParams();
  const outcome = choiceOf(RECEIPT_OUTCOMES, params.outcome);
  const setup = useRead(getMerchant, {});
  const receipts = useRead(
    listPayments,
    {query: {...useListQuery(), outcome}},
    {everyMs: REFRESH_MS},
  );
  const columns: Column<Receipt>[] = [
    {
      header: 'Transaction',
      cell: receipt => (
        <TwoLines
          top={receipt.transactionId}
          bottom={receipt.ref || 'No reference'}
        />
      ),
    },
    {header: 'Received', cell: receipt => dateTime(receipt.receivedAt)},
    {
      header: 'Outcome',
      cell: receipt => (
        <Badge color={OUTCOME_TONES[receipt.outcome]}>
          {OUTCOME_LABELS[receipt.outcome]}
        </Badge>
      ),
    },
    {
      header: 'Amount',
      numeric: true,
      cell: receipt => <b>{money(receipt.amount, receipt.currency)}</b>,
    },
  ];

  return (
    <Page
      title="Payments"
      description="E-wallet money goes straight to your own account, by the national QR standard.">
      <Loaded reading={setup}>{loaded => <WalletSetup {...loaded} />}</Loaded>
      <Panel
        flush
        title="Payments received"
        actions={
          <>
            <SearchInput label="Whole reference or transaction" />
            <FilterSelect
              label="Outcome"
              param="outcome"
              options={{all: 'All outcomes', ...OUTCOME_LABELS}}
            />
          </>
        }>
        <PagedTable
          label="Payments received"
          reading={receipts}
          columns={columns}
          rowKey={receipt => receipt.transactionId}
          actions={({tripId}) =>
            tripId && <TextLink to={`/trips/${tripId}`}>Trip</TextLink>
          }
          isFiltered={outcome !== undefined}
          empty={
            <EmptyState
              icon={IconWallet}
              title="No payments yet"
              hint="Each one shows here as your bank reports it."
            />
          }
        />
      </Panel>
    </Page>
  );
};
