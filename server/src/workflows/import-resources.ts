import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import type { ImportResult } from '@lintel/core/contract/resource-import';
import { readResourceCsv } from '@lintel/core/csv/resource-csv';
import {
  checkImportRows,
  planImport,
  type ResourceChange,
} from '@lintel/core/rules/resource-import';
import type { BuildingTransaction, ServerContext } from '../context';
import { recordActivity } from '../domains/activity/operations';
import { notifyOfDeactivation } from '../domains/bookings/operations/booking-notifications';
import { runBuildingTransaction } from '../domains/bookings/operations/building-transaction';
import type { MembershipKey } from '../domains/members/queries';
import { saveResources } from '../domains/resources/operations';
import { listAllResources } from '../domains/resources/queries';

async function applyChanges(
  transaction: BuildingTransaction,
  manager: MembershipKey,
  changes: ResourceChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const { buildingId } = manager;
  const deactivatedIds = changes.flatMap(({ current, fields }) =>
    current?.active && !fields.active ? [current.id] : [],
  );
  await notifyOfDeactivation(transaction, deactivatedIds);
  await saveResources(
    transaction,
    buildingId,
    changes.map(({ current, fields }) => ({ ...fields, id: current?.id ?? randomUUID() })),
  );
  await recordActivity(transaction, manager, [
    { action: 'resources_imported', facts: { count: changes.length } },
  ]);
}

export async function importResources(
  context: ServerContext,
  manager: MembershipKey,
  { buildingId, csv, preview }: ParsedInput<'importResources'>,
): Promise<ImportResult> {
  const { records, ignoredColumns } = readResourceCsv(csv);
  if (preview) {
    const { rows } = planImport(records, await listAllResources(context.db, buildingId));
    return { rows, ignoredColumns };
  }
  return runBuildingTransaction(context, buildingId, async (transaction) => {
    const resources = await listAllResources(transaction.db, buildingId);
    const { rows, changes } = planImport(records, resources);
    checkImportRows(rows);
    await applyChanges(transaction, manager, changes);
    return { rows, ignoredColumns };
  });
}
