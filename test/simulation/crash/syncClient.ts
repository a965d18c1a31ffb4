import {sync} from '@farestub/core/api/sync';
import type {Ticket} from '@farestub/core/model';
import type {ApiClient} from '../../../dev/server/apiClient';
import {aBatch, aTicket, aTrip, anItinerary} from '../../support/records';
import type {TestDevice} from '../../support/serverAccounts';
import {assertMatch} from '../checks/invariants';
import type {Random} from '../random';

/** Uploads one device's tickets and voids, and records what the server acknowledged. */
export const createSyncClient = (
  api: ApiClient,
  device: TestDevice,
  random: Random,
) => {
  const trip = aTrip();
  const acknowledgedTickets = new Map<number, Ticket>();
  let pendingTickets: Ticket[] | null = null;

  const createTickets = () => {
    const lastSerial = acknowledgedTickets.size;
    const ticketCount = random.nextInt(1, random.nextBoolean(0.2) ? 400 : 5);
    const newTickets = Array.from({length: ticketCount}, (_, index) =>
      aTicket(device.id, trip, lastSerial + 1 + index),
    );
    const oldTicket = acknowledgedTickets.get(random.nextInt(1, lastSerial));
    if (!oldTicket || oldTicket.voided) {
      return newTickets;
    }
    return [
      {...oldTicket, rev: 2, voided: true, voidReason: 'Wrong stop'},
      ...newTickets,
    ];
  };

  return {
    deviceKey: device.key,
    tripId: trip.id,
    acknowledgedTickets,
    findPendingRevision: (serial: number, rev: number) =>
      pendingTickets?.find(
        ticket => ticket.serial === serial && ticket.rev === rev,
      ),
    /** Resends the unacknowledged batch, or else sends a new one. */
    async sendBatch() {
      pendingTickets ??= createTickets();
      const tripRecords =
        acknowledgedTickets.size === 0
          ? {trips: [trip], itineraries: [anItinerary(trip)]}
          : {};
      const body = aBatch({...tripRecords, tickets: pendingTickets});
      const {accepted, refused} = await api.call(
        sync,
        {body},
        device.deviceToken,
      );
      assertMatch(
        'operations complete',
        'sync response',
        {refused, acceptedCount: accepted.tickets?.length},
        {refused: [], acceptedCount: pendingTickets.length},
      );
      for (const ticket of pendingTickets) {
        acknowledgedTickets.set(ticket.serial, ticket);
      }
      pendingTickets = null;
    },
  };
};

export type SyncClient = ReturnType<typeof createSyncClient>;
