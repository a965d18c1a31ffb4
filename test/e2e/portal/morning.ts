import {
  aCashUp,
  aPing,
  anAudit,
  anExpense,
  anInspection,
  anItinerary,
} from '../../support/records';
import type {TestFleet} from '../../support/fleet';
import {lineOfStops} from '../../support/routes';

/**
 * Yesterday BUS 202 sold 34 pesos. Today BUS 101 stands at its second stop with
 * 48 pesos from three passengers, one void, a 5 peso toll and an inspection.
 */
export const sendMorning = async (fleet: TestFleet, stops = lineOfStops(4)) => {
  const phone = await fleet.addPhone();
  const trip = fleet.newTrip({staffId: fleet.staff.id, currentStageOrder: 2});
  const earlier = fleet.newTrip({
    vehicleNo: 'BUS 202',
    staffName: 'Dan Lim',
    day: '2027-01-07',
    startedAt: '2027-01-07T01:00:00.000Z',
    endedAt: '2027-01-07T02:00:00.000Z',
    status: 'closed',
  });
  const reason = 'Wrong stop';
  await phone.send({
    trips: [earlier, trip],
    itineraries: [anItinerary(earlier, stops), anItinerary(trip, stops)],
    tickets: [
      ...phone.tickets(earlier, 1, 2),
      ...phone.tickets(trip, 3, 4),
      phone.ticket(trip, 5, {type: 'child', amount: 1400}),
      phone.ticket(trip, 6, {voided: true, voidReason: reason}),
    ],
    pings: [
      aPing(trip),
      aPing(trip, {lat: 14.5098, at: '2027-01-07T22:10:00.000Z'}),
    ],
    expenses: [anExpense(trip)],
    inspections: [anInspection(trip)],
    cashUps: [aCashUp(trip, {cashSales: 4800, counted: 4100})],
    audits: [
      anAudit({details: {stage: stops[0]!.name}}),
      anAudit({
        kind: 'void',
        tripId: trip.id,
        details: {
          serial: 6,
          amount: 1700,
          currency: 'PHP',
          decimals: 2,
          reason,
        },
      }),
    ],
  });
  return {phone, trip};
};
