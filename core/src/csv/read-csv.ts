import Papa from 'papaparse';
import { ApiError } from '../contract/errors';
import { findHeader, type CsvHeader, type CsvLayout } from './find-header';
import { unescapeFormulas } from './formula-escape';

export interface CsvRecord<Column extends string> {
  /** The row number that a spreadsheet shows: a line break inside a cell does not count. */
  line: number;
  /** Trimmed. A column that the file lacks has no entry. */
  cells: Partial<Record<Column, string>>;
  syntaxError?: 'extra_cells' | 'unmatched_quote';
}

export interface CsvTable<Column extends string> {
  records: CsvRecord<Column>[];
  /** The headings that name no column of the layout. */
  ignoredColumns: string[];
}

function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

function isHeaderRow(cells: string[], header: CsvHeader<string>): boolean {
  return [...header.indexByColumn.values()].every((index) => cells[index] === header.cells[index]);
}

function createRecord<Column extends string>(
  line: number,
  { data: cells, errors }: Papa.ParseStepResult<string[]>,
  header: CsvHeader<Column>,
): CsvRecord<Column> {
  const record: CsvRecord<Column> = { line, cells: {} };
  if (errors.length > 0) return { ...record, syntaxError: 'unmatched_quote' };
  for (const [column, index] of header.indexByColumn) {
    record.cells[column] = unescapeFormulas(cells[index]?.trim() ?? '');
  }
  if (hasContent(cells.slice(header.cells.length))) record.syntaxError = 'extra_cells';
  return record;
}

/** Reads the rows below the header. Empty rows and repeats of the header are skipped. */
export function readCsv<Column extends string>(
  csv: string,
  layout: CsvLayout<Column>,
): CsvTable<Column> {
  // Papa Parse accepts only one kind of line break per file.
  const text = csv.replace(/\r\n?/g, '\n').trimEnd();
  const header = findHeader(text, layout);
  const records: CsvRecord<Column>[] = [];
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step: (row) => {
      line += 1;
      if (line <= header.line || !hasContent(row.data) || isHeaderRow(row.data, header)) return;
      if (records.length === layout.maxRowCount) {
        throw new ApiError('too_large', `The CSV has more than ${layout.maxRowCount} rows`);
      }
      records.push(createRecord(line, row, header));
    },
  });

  const usedIndexes = new Set(header.indexByColumn.values());
  const ignoredColumns = header.cells
    .map((cell) => cell.trim())
    .filter((cell, index) => cell !== '' && !usedIndexes.has(index));
  return { records, ignoredColumns };
}
