/** A row of a list that mixes headings and items. */
interface TypedRow {
  key: string;
  type: string;
}

export function getRowKey(row: TypedRow): string {
  return row.key;
}

export function getRowType(row: TypedRow): string {
  return row.type;
}
