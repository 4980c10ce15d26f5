/** The bundled tables are sorted rows of "key|field|field", so they need no index at load. */
export const FIELD_BREAK = '|';

function firstRowFrom(rows: readonly string[], text: string): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((rows[middle] ?? '') < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function rowsStartingWith(rows: readonly string[], prefix: string): string[] {
  return rows.slice(firstRowFrom(rows, prefix), firstRowFrom(rows, `${prefix}\uffff`));
}

export function rowsKeyed(rows: readonly string[], key: string): string[] {
  return rowsStartingWith(rows, key + FIELD_BREAK);
}
