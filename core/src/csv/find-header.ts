import Papa from 'papaparse';
import { ApiError, type FieldErrorCode } from '../contract/errors';

export interface CsvLayout<Column extends string> {
  /** The accepted headings of each column, in lower case and in order of preference. */
  headings: Record<Column, string[]>;
  requiredColumns: Column[];
  maxRowCount: number;
}

export interface CsvHeader<Column extends string> {
  delimiter: string;
  line: number;
  cells: string[];
  indexByColumn: Map<Column, number>;
}

const DELIMITERS = [',', ';', '\t', '|'];
/** The header must lie within this many characters of the start. */
const SEARCH_LENGTH = 10_000;

/** Drops case, punctuation and a note in parentheses, as in "Capacity (seats)*". */
function normalizeHeading(cell: string): string {
  return cell
    .toLowerCase()
    .replace(/\([^()]*\)/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

function mapColumnsToIndexes<Column extends string>(
  cells: string[],
  { headings }: CsvLayout<Column>,
): Map<Column, number> {
  const fileHeadings = cells.map(normalizeHeading);
  const indexByColumn = new Map<Column, number>();
  for (const column of Object.keys(headings) as Column[]) {
    const heading = headings[column].find((accepted) => fileHeadings.includes(accepted));
    if (heading) indexByColumn.set(column, fileHeadings.indexOf(heading));
  }
  return indexByColumn;
}

function listRepeatedColumns({ cells, indexByColumn }: CsvHeader<string>): string[] {
  const fileHeadings = cells.map(normalizeHeading);
  return [...indexByColumn]
    .filter(([, index]) => fileHeadings.includes(fileHeadings[index] ?? '', index + 1))
    .map(([column]) => column);
}

function rejectColumns(columns: string[], code: FieldErrorCode, message: string): void {
  if (columns.length === 0) return;
  throw new ApiError('invalid_input', `${message}: ${columns.join(', ')}`, {
    fields: Object.fromEntries(columns.map((column) => [column, code])),
  });
}

/**
 * The header is the first row that names the most columns. It also decides the delimiter, since a
 * title above it misleads Papa Parse's own detection.
 */
export function findHeader<Column extends string>(
  text: string,
  layout: CsvLayout<Column>,
): CsvHeader<Column> {
  let header: CsvHeader<Column> = { delimiter: ',', line: 0, cells: [], indexByColumn: new Map() };
  for (const delimiter of DELIMITERS) {
    const { data: rows } = Papa.parse<string[]>(text.slice(0, SEARCH_LENGTH), { delimiter });
    for (const [index, cells] of rows.entries()) {
      const indexByColumn = mapColumnsToIndexes(cells, layout);
      if (indexByColumn.size > header.indexByColumn.size) {
        header = { delimiter, line: index + 1, cells, indexByColumn };
      }
    }
  }

  const missingColumns = layout.requiredColumns.filter((name) => !header.indexByColumn.has(name));
  rejectColumns(missingColumns, 'required', 'The CSV header lacks these columns');
  rejectColumns(listRepeatedColumns(header), 'invalid', 'The CSV header repeats these columns');
  return header;
}
