import { randomUUID } from 'node:crypto';
import type { resourceImportEndpoints } from '@lintel/core/contract/resource-import';
import {
  createResourceFile,
  createTemplateFile,
  readResourceCsv,
} from '@lintel/core/csv/resource-csv';
import { checkImportRows, planImport } from '@lintel/core/rules/resource-import';
import type { FakeHandlers } from '../context';
import { listResources, saveResource } from './resources';

export const fakeResourceImportHandlers: FakeHandlers<typeof resourceImportEndpoints> = {
  importResources: (context, { buildingId }, { csv, preview }) => {
    const { records, ignoredColumns } = readResourceCsv(csv);
    const { rows, changes } = planImport(records, listResources(context, buildingId));
    if (!preview) {
      checkImportRows(rows);
      for (const { current, fields } of changes) {
        saveResource(context, { ...fields, buildingId, id: current?.id ?? randomUUID() });
      }
    }
    return { rows, ignoredColumns };
  },

  exportResources: (context, { buildingId }) =>
    createResourceFile(listResources(context, buildingId)),

  getResourceTemplate: createTemplateFile,
};
