import { installPorts } from '@lintel/app/src/ports';
import { getMediaId } from '@lintel/core/contract/media';
import { createFakeBackend } from '../../fakes/backend';
import { createFakeDevice } from '../../fakes/device';
import { createBuilding } from '../../support/factories';
import { openTab } from './actions';
import { renderAppAs } from './render-app';

/** For tests that need the ports but no screen. */
export function installFakeDevice() {
  const { ports } = createFakeDevice(createFakeBackend());
  installPorts(ports);
  return ports;
}

export async function openMore() {
  const backend = createFakeBackend();
  const { buildingId, manager, addEmployee } = await createBuilding(backend);
  const user = await addEmployee();
  const device = await renderAppAs(backend, user);
  await openTab('More');

  const data = new FormData();
  data.append('purpose', 'photo');
  const { url } = await user.call('uploadMedia', { purpose: 'photo', file: null }, { data });
  return { backend, buildingId, manager, user, device, url, mediaId: getMediaId(url) };
}
