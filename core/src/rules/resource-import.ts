import { ApiError } from '../contract/errors';
import {
  RESOURCE_COLUMNS,
  type ImportProblem,
  type ImportRow,
  type ResourceColumn,
} from '../contract/resource-import';
import { resourceFieldsSchema, type Resource, type ResourceFields } from '../contract/resources';
import type { CsvRecord } from '../csv/read-csv';
import { formatResourceCells, resourceCellParsers } from '../csv/resource-cells';
import { getResourceKey } from './resource-key';

export interface ResourceChange {
  /** Absent for a new resource. */
  current?: Resource;
  fields: ResourceFields;
}

export interface ImportPlan {
  rows: ImportRow[];
  changes: ResourceChange[];
}

interface ParsedRecord {
  values: Partial<ResourceFields>;
  problems: ImportProblem[];
}

/** In these an empty cell means "not given". An empty floor or equipment cell is a value. */
const OPTIONAL_CELLS: ResourceColumn[] = ['capacity', 'active'];
const MAX_REPORTED_VALUE_LENGTH = 100;
const MAX_LINES_IN_MESSAGE = 20;

function parseRecord({ cells, syntaxError }: CsvRecord<ResourceColumn>): ParsedRecord {
  const values: Partial<ResourceFields> = {};
  const problems: ImportProblem[] = syntaxError ? [{ code: syntaxError }] : [];
  for (const column of RESOURCE_COLUMNS) {
    const cell = cells[column];
    if (cell === undefined || (cell === '' && OPTIONAL_CELLS.includes(column))) continue;
    const result = resourceFieldsSchema.shape[column].safeParse(resourceCellParsers[column](cell));
    if (result.success) Object.assign(values, { [column]: result.data });
    else if (cell === '') problems.push({ code: 'required', column });
    else {
      problems.push({ code: 'invalid', column, value: cell.slice(0, MAX_REPORTED_VALUE_LENGTH) });
    }
  }
  return { values, problems };
}

/** An existing resource keeps the spelling of its name and floor, and every value not given. */
function createChange(
  { type, name, floor, ...details }: Partial<ResourceFields>,
  resourceByKey: Map<string, Resource>,
): ResourceChange | undefined {
  if (type === undefined || name === undefined || floor === undefined) return undefined;
  const current = resourceByKey.get(getResourceKey({ type, name, floor }));
  const fields = {
    type,
    name: current?.name ?? name,
    floor: current?.floor ?? floor,
    capacity: details.capacity ?? current?.capacity ?? 1,
    equipment: details.equipment ?? current?.equipment ?? [],
    active: details.active ?? current?.active ?? true,
  };
  return { current, fields };
}

function listChangedColumns({ current, fields }: ResourceChange): ResourceColumn[] {
  if (!current) return [];
  const currentCells = formatResourceCells(current);
  const nextCells = formatResourceCells(fields);
  return RESOURCE_COLUMNS.filter((column) => currentCells[column] !== nextCells[column]);
}

/** Compares a file's records with the building's resources. */
export function planImport(
  records: CsvRecord<ResourceColumn>[],
  resources: Resource[],
): ImportPlan {
  const resourceByKey = new Map(resources.map((resource) => [getResourceKey(resource), resource]));
  const firstLineByKey = new Map<string, number>();
  const plan: ImportPlan = { rows: [], changes: [] };

  for (const record of records) {
    const { line } = record;
    const { values, problems } = parseRecord(record);
    const change = createChange(values, resourceByKey);
    if (change) {
      const key = getResourceKey(change.fields);
      const firstLine = firstLineByKey.get(key);
      if (firstLine === undefined) firstLineByKey.set(key, line);
      else problems.push({ code: 'duplicate', firstLine });

      const isNewRoom = !change.current && values.type === 'room';
      if (isNewRoom && !record.cells.capacity) {
        problems.push({ code: 'required', column: 'capacity' });
      }
    }
    if (!change || problems.length > 0) {
      plan.rows.push({ line, ...values, action: 'invalid', changedColumns: [], problems });
      continue;
    }

    const changedColumns = listChangedColumns(change);
    const actionIfExisting = changedColumns.length > 0 ? 'update' : 'unchanged';
    const action = change.current ? actionIfExisting : 'create';
    plan.rows.push({ line, ...change.fields, action, changedColumns, problems });
    if (action !== 'unchanged') plan.changes.push(change);
  }
  return plan;
}

function describeProblem(problem: ImportProblem): string {
  switch (problem.code) {
    case 'required':
      return `${problem.column} is required`;
    case 'invalid':
      return `${problem.column} ${JSON.stringify(problem.value)} is invalid`;
    case 'duplicate':
      return `same type, floor and name as line ${problem.firstLine}`;
    case 'extra_cells':
      return 'more cells than the header';
    case 'unmatched_quote':
      return 'unmatched quotation mark';
  }
}

/** Throws `invalid_input` with the rows that have problems, if there are any. */
export function checkImportRows(rows: ImportRow[]): void {
  const invalidRows = rows.filter(({ action }) => action === 'invalid');
  if (invalidRows.length === 0) return;
  const descriptions = invalidRows
    .slice(0, MAX_LINES_IN_MESSAGE)
    .map(({ line, problems }) => `Line ${line}: ${problems.map(describeProblem).join(', ')}`);
  throw new ApiError('invalid_input', `Nothing was imported. ${descriptions.join('. ')}`, {
    rows: invalidRows,
  });
}
