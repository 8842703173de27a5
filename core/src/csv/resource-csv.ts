import {
  MAX_IMPORT_ROWS,
  RESOURCE_COLUMNS,
  type ResourceColumn,
} from '../contract/resource-import';
import { RESOURCE_TYPES, type ResourceFields } from '../contract/resources';
import type { FileResponse } from '../contract/schemas';
import { readCsv, type CsvTable } from './read-csv';
import { formatResourceCells } from './resource-cells';
import { CSV_CONTENT_TYPE, formatCsvHeader, formatCsvRows } from './write-csv';

const TEMPLATE_EXAMPLES: Omit<ResourceFields, 'active'>[] = [
  { type: 'room', name: 'Birch', floor: '2', capacity: 6, equipment: ['Screen', 'Whiteboard'] },
  { type: 'office', name: 'Desk 21', floor: '3', capacity: 1, equipment: ['Monitor'] },
  { type: 'parking', name: 'P01', floor: '-1', capacity: 1, equipment: ['EV charger'] },
];

const compareLabels = new Intl.Collator('en', { numeric: true }).compare;

function compareResources(a: ResourceFields, b: ResourceFields): number {
  return (
    RESOURCE_TYPES.indexOf(a.type) - RESOURCE_TYPES.indexOf(b.type) ||
    compareLabels(a.floor, b.floor) ||
    compareLabels(a.name, b.name)
  );
}

export function readResourceCsv(csv: string): CsvTable<ResourceColumn> {
  return readCsv<ResourceColumn>(csv, {
    headings: {
      type: ['type', 'resource type'],
      name: ['name', 'resource name', 'resource'],
      floor: ['floor', 'level'],
      capacity: ['capacity', 'seats'],
      equipment: ['equipment', 'features'],
      active: ['active', 'in use', 'status'],
    },
    requiredColumns: ['type', 'name', 'floor'],
    maxRowCount: MAX_IMPORT_ROWS,
  });
}

export function createResourceFile(resources: ResourceFields[]): FileResponse {
  const rows = [...resources]
    .sort(compareResources)
    .map(formatResourceCells)
    .map((cells) => RESOURCE_COLUMNS.map((column) => cells[column]));
  return {
    contentType: CSV_CONTENT_TYPE,
    filename: 'resources.csv',
    body: formatCsvHeader(RESOURCE_COLUMNS) + formatCsvRows(rows),
  };
}

export function createTemplateFile(): FileResponse {
  const examples = TEMPLATE_EXAMPLES.map((example) => ({ ...example, active: true }));
  return { ...createResourceFile(examples), filename: 'resources-template.csv' };
}
