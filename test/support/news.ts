import type { RequestInput } from '@lintel/core/contract/api';
import type { TestBuilding } from './factories';

export const POST_FIELDS = { title: 'Fire drill on Tuesday', body: 'Meet in the courtyard.' };

export function publishPost(
  { buildingId, manager }: Pick<TestBuilding, 'buildingId' | 'manager'>,
  fields: Partial<RequestInput<'createNewsPost'>> = {},
) {
  return manager.call('createNewsPost', { buildingId, ...POST_FIELDS, ...fields });
}
