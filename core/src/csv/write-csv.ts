import Papa from 'papaparse';
import { escapeFormulas } from './formula-escape';

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Every row ends with a line break, so that results can be concatenated. */
export function formatCsvRows(rows: string[][]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows.map((cells) => cells.map(escapeFormulas)))}\r\n`;
}

export function formatCsvHeader(columns: string[]): string {
  return BYTE_ORDER_MARK + formatCsvRows([columns]);
}
