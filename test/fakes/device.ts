import type { Ports } from '@lintel/app/src/ports';
import type { FakeBackend } from './backend';
import { createFakeNetwork } from './network';
import { portFactories } from './ports/registry';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

const ORIGIN = 'https://lintel.example.test';

/** A phone with empty storage and a British locale. Its storage outlives a restart of the app. */
export function createFakeDevice(backend: FakeBackend, portOverrides: Partial<Ports> = {}) {
  const network = createFakeNetwork(backend);
  const ports: Ports = {
    apiUrl: ORIGIN,
    webOrigin: ORIGIN,
    createDateFormat: (options) => new Intl.DateTimeFormat('en-GB', options),
    reportError: (error) => console.error(error),
    ...network.ports,
    ...Object.assign({}, ...portFactories.map((createPorts) => createPorts(backend))),
    ...portOverrides,
  };

  /** Every key and value of the unencrypted storage, as one string. */
  async function dumpStorage() {
    const keys = await ports.storage.getAllKeys();
    const values = await Promise.all(keys.map((key) => ports.storage.getItem(key)));
    return [...keys, ...values].join('\n');
  }

  return { ports, network, dumpStorage };
}
