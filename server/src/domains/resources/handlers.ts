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

  createResource: (context, caller, input) =>
    runBuildingTransaction(context, caller.buildingId, (transaction) =>
      createResource(transaction, caller, input),
    ),

  createNumberedResources: (context, caller, input) =>
    runBuildingTransaction(context, caller.buildingId, (transaction) =>
      createNumberedResources(transaction, caller, input),
    ),

  updateResource: (context, caller, input) =>
    runBuildingTransaction(context, caller.buildingId, (transaction) =>
      updateResource(transaction, caller, input),
    ),
};

export const resourceImportHandlers: Handlers<ServerContext, typeof resourceImportEndpoints> = {
  importResources,

  exportResources: async ({ db }, { buildingId }) =>
    createResourceFile(await listAllResources(db, buildingId)),

  getResourceTemplate: createTemplateFile,
};
