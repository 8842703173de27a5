import Papa from 'papaparse';

export const RESOURCE_CSV_HEADER = 'type,name,floor,capacity,equipment,active';

export function createResourceCsv(...lines: string[]) {
  return [RESOURCE_CSV_HEADER, ...lines].join('\n');
}

/** The offices "Desk 1" to "Desk `rowCount`" on floor 3. */
export function createDeskCsv(rowCount: number, active = 'yes') {
  return createResourceCsv(
    ...Array.from({ length: rowCount }, (_, index) => `office,Desk ${index + 1},3,1,,${active}`),
  );
}

export function parseCsv(csv: string): Record<string, string>[] {
  return Papa.parse(csv, { delimiter: ',', header: true, skipEmptyLines: true }).data;
}
