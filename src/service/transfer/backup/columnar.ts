import {z} from 'zod';

/** Part of the file format: lowering it would reject existing backups. */
export const MAX_TABLE_ROWS = 500;

/**
 * Records of one kind in column-major order, about a third the size of their JSON.
 * A column with a single element holds the value of every row.
 */
export const tableSchema = z.object({
  rowCount: z.int().min(1).max(MAX_TABLE_ROWS),
  columns: z.record(z.string(), z.custom<unknown[]>(Array.isArray)),
});
export type Table = z.infer<typeof tableSchema>;

type Row = Record<string, unknown>;

export const encodeTable = (rows: readonly Row[]): Table => {
  const columns: Table['columns'] = {};
  for (const field of Object.keys(Object.assign({}, ...rows))) {
    const values = rows.map(row => row[field]);
    const isConstant = values.every(value => value === values[0]);
    columns[field] = isConstant ? values.slice(0, 1) : values;
  }
  return {rowCount: rows.length, columns};
};

export const decodeTable = ({rowCount, columns}: Table): Row[] => {
  const rows = Array.from({length: rowCount}, (): Row => ({}));
  for (const [field, values] of Object.entries(columns)) {
    const isConstant = values.length === 1;
    rows.forEach((row, index) => {
      row[field] = values[isConstant ? 0 : index];
    });
  }
  return rows;
};
