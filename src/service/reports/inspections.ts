import type {Inspection} from '@farestub/core/model';
import {inspectionEntrySchema, loadOf} from '@farestub/core/reports';
import type {InspectionEntry} from '@farestub/core/reports';
import {keys} from '../ledger/layout';
import {requireOpenTrip, saveRecord, updateBook} from '../ledger/records';
import type {Transaction} from '../ledger/transaction';

/** Sets an inspector's head count against the tickets of this moment. */
export const recordInspection = async (
  tx: Transaction,
  typed: InspectionEntry,
): Promise<Inspection> => {
  const trip = await requireOpenTrip(tx);
  const {figures} = await tx.require(keys.book(trip.id));
  const inspection: Inspection = {
    id: tx.newId(),
    rev: 1,
    tripId: trip.id,
    ...inspectionEntrySchema.parse(typed),
    stageOrder: trip.currentStageOrder,
    onBoard: loadOf(trip, figures).onBoard,
    at: tx.now,
  };
  await saveRecord(tx, 'inspections', inspection, trip.id);
  await updateBook(tx, trip.id, ({inspectionIds}) => ({
    inspectionIds: [...inspectionIds, inspection.id],
  }));
  return inspection;
};
