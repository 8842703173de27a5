import { createFakeDevicePorts } from './device';
import { createFakeFilePorts } from './files';
import { createFakeStoragePorts } from './storage';
/** Each receives the backend and returns some of the app's `Ports`. */
export const portFactories = [createFakeStoragePorts, createFakeFilePorts, createFakeDevicePorts];
