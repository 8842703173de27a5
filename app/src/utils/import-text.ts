import { MAX_CSV_BYTES } from '@lintel/core/contract/endpoint';
import { hasErrorCode } from '@lintel/core/contract/errors';
import {
  MAX_IMPORT_ROWS,
  type ImportProblem,
  type ImportRow,
  type ResourceColumn,
} from '@lintel/core/contract/resource-import';
import {
  equipmentItemSchema,
  MAX_CAPACITY,
  MAX_EQUIPMENT_ITEMS,
  resourceFieldsSchema,
} from '@lintel/core/contract/resources';
import { t } from 'i18next';
import { describeError } from './errors';
import { formatFloor } from './resource-text';
import { joinDetails } from './text';

const BYTES_PER_MB = 1_000_000;

const COLUMN_LIMITS = {
  maxNameLength: resourceFieldsSchema.shape.name.maxLength,
  maxFloorLength: resourceFieldsSchema.shape.floor.maxLength,
  maxCapacity: MAX_CAPACITY,
  maxEquipmentItems: MAX_EQUIPMENT_ITEMS,
  maxEquipmentLength: equipmentItemSchema.maxLength,
};

export function describeColumn(column: ResourceColumn): string {
  return t(`resourceImport.columnHints.${column}`, COLUMN_LIMITS);
}

function describeProblem(problem: ImportProblem): string {
  if (problem.code !== 'invalid') return t(`resourceImport.problems.${problem.code}`, problem);
  return t('resourceImport.problems.invalid', { ...problem, hint: describeColumn(problem.column) });
}

/** The row's problems, or else what it changes in an existing resource. */
export function listRowNotes({ problems, changedColumns, active }: ImportRow): string[] {
  const notes = problems.map(describeProblem);
  const detailColumns = changedColumns.filter((column) => column !== 'active');
  if (detailColumns.length > 0) {
    notes.push(t('resourceImport.changes', { columns: detailColumns.join(', ') }));
  }
  if (changedColumns.includes('active')) {
    notes.push(t(active ? 'resourceImport.reactivates' : 'resourceImport.deactivates'));
  }
  return notes;
}

export function formatImportRowDetails({
  type,
  floor,
  capacity,
  equipment,
  active,
}: ImportRow): string {
  const showsSeats = type !== 'parking' && capacity !== undefined;
  return joinDetails(
    type && t(`resources.types.${type}`),
    floor && formatFloor({ type, floor }),
    showsSeats && t('resources.seatCount', { count: capacity }),
    active === false && t('resources.inactive'),
    equipment?.join(', '),
  );
}

/** Says why a whole file was refused, and how to fix it. */
export function describeFileError(error: unknown): string {
  if (hasErrorCode(error, 'unsupported_type')) return t('resourceImport.fileErrors.notUtf8');
  if (hasErrorCode(error, 'too_large')) {
    return t('resourceImport.fileErrors.tooLarge', {
      maxRowCount: MAX_IMPORT_ROWS,
      maxSizeMb: MAX_CSV_BYTES / BYTES_PER_MB,
    });
  }
  const fields = hasErrorCode(error, 'invalid_input') && error.details.fields;
  if (!fields) return describeError(error);
  const cause = Object.values(fields).includes('required') ? 'missingColumns' : 'repeatedColumns';
  return t(`resourceImport.fileErrors.${cause}`, { columns: Object.keys(fields).join(', ') });
}
