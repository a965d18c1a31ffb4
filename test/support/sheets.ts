import type {ReportSheet} from '@farestub/core/reports';

/** A section of a report, as each row's label and value. */
export const shownIn = ({sheet}: {sheet: ReportSheet}, sectionId: string) =>
  Object.fromEntries(
    (sheet.sections.find(({id}) => id === sectionId)?.rows ?? []).map(
      ({label, value}) => [label, value],
    ),
  );
