import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { dumpDatabase } from '../../support/deletion';
import { createBuilding } from '../../support/factories';
import { listStoredFiles } from '../../support/media';
import type { TestServer } from '../../support/test-server';
import type { MarkerScenario, Retention } from './marker-source';
import { markerSources } from './registry';

export type MarkedPerson = Awaited<ReturnType<typeof createMarkedPerson>>;

/** Creates a person in a building of their own, and lets every domain fill their data. */
export async function createMarkedPerson(server: TestServer) {
  const building = await createBuilding(server);
  const [person, colleague] = await Promise.all([building.addEmployee(), building.addEmployee()]);
  const { buildingId, manager } = building;
  await manager.call('updateMember', { buildingId, userId: person.id, role: 'manager' });

  const markers: { field: string; retention: Retention; value: string }[] = [];
  const scenario: MarkerScenario = {
    server,
    building,
    person,
    colleague,
    trackMarker: (field, retention, value) => void markers.push({ field, retention, value }),
    createMarker: (field, retention) => {
      const value = `Mk${randomBytes(5).toString('hex')}`;
      markers.push({ field, retention, value });
      return value;
    },
  };
  for (const source of markerSources) await source.fillFields(scenario);

  return {
    person,
    /** The fields whose markers have one of `retentions`. */
    listFields: (...retentions: Retention[]) =>
      markers.filter(({ retention }) => retentions.includes(retention)).map(({ field }) => field),
    /** The fields whose markers occur in `text`, in any case. */
    findFields: (text: string) => {
      const lowerCaseText = text.toLowerCase();
      return markers
        .filter(({ value }) => lowerCaseText.includes(value.toLowerCase()))
        .map(({ field }) => field);
    },
    readAsOthers: async () =>
      JSON.stringify(
        await Promise.all(markerSources.map((source) => source.readAsOthers?.(scenario))),
      ),
  };
}

/** Everything that the server has written: a pg_dump, DATA_DIR's paths and contents, and the log. */
export async function readStoredData(server: TestServer) {
  const paths = await readdir(server.context.config.dataDirectory, { recursive: true });
  const filePaths = await listStoredFiles(server);
  const contents = await Promise.all(filePaths.map((path) => readFile(path, 'latin1')));
  return [await dumpDatabase(server), ...paths, ...contents, ...server.logLines].join('\n');
}
