import type { Ports } from '@lintel/app/src/ports';

export function createFakeDevicePorts(): Pick<Ports, 'device'> {
  return { device: { type: 'phone', name: 'Test phone' } };
}
