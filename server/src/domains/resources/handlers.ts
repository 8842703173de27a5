import type { Handlers } from '@lintel/core/contract/handlers';
import type { resourceImportEndpoints } from '@lintel/core/contract/resource-import';
import type { resourceEndpoints } from '@lintel/core/contract/resources';
import { createResourceFile, createTemplateFile } from '@lintel/core/csv/resource-csv';
import type { ServerContext } from '../../context';
import { importResources } from '../../workflows/import-resources';
import { updateResource } from '../../workflows/update-resource';
import { runBuildingTransaction } from '../bookings/operations/building-transaction';
import { createNumberedResources, createResource } from './operations';
import { listAllResources, listResources } from './queries';

export const resourceHandlers: Handlers<ServerContext, typeof resourceEndpoints> = {
  listResources: ({ db }, { role }, input) => listResources(db, role, input),

  createResource: (context, { buildingId }, input) =>
    runBuildingTransaction(context, buildingId, (transaction) =>
      createResource(transaction, input),
    ),

  createNumberedResources: (context, { buildingId }, input) =>
    runBuildingTransaction(context, buildingId, (transaction) =>
      createNumberedResources(transaction, input),
    ),

  updateResource: (context, { buildingId }, input) =>
    runBuildingTransaction(context, buildingId, (transaction) =>
      updateResource(transaction, input),
    ),
};

export const resourceImportHandlers: Handlers<ServerContext, typeof resourceImportEndpoints> = {
  importResources: (context, _caller, input) => importResources(context, input),

  exportResources: async ({ db }, { buildingId }) =>
    createResourceFile(await listAllResources(db, buildingId)),

  getResourceTemplate: createTemplateFile,
};
