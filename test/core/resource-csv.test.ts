import { createResourceFile, readResourceCsv } from '@lintel/core/csv/resource-csv';
import { planImport } from '@lintel/core/rules/resource-import';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createResourceCsv, RESOURCE_CSV_HEADER } from '../support/csv';

const BIRCH = {
  type: 'room',
  name: 'Birch',
  floor: '-1',
  capacity: 6,
  equipment: ['Screen', 'Whiteboard'],
  active: true,
};
const BIRCH_LINE = 'room,Birch,-1,6,"Screen|Whiteboard",yes';
const BIRCH_CSV = createResourceCsv(BIRCH_LINE);

function readRows(csv: string, resources = []) {
  return planImport(readResourceCsv(csv).records, resources).rows;
}

describe('reading a file', () => {
  test.each([
    ['semicolons', BIRCH_CSV.replaceAll(',', ';')],
    ['tabs', BIRCH_CSV.replaceAll(',', '\t')],
    ['a byte order mark before a quoted heading', `\ufeff${BIRCH_CSV.replace('type', '"type"')}`],
    ['mixed line breaks and empty rows', `\r\n${RESOURCE_CSV_HEADER}\r,,,,,\n${BIRCH_LINE}\r\n`],
    ['a title with another delimiter', `Rooms, by name, floor\n${BIRCH_CSV.replaceAll(',', ';')}`],
    ['a repeated header', createResourceCsv(BIRCH_LINE, RESOURCE_CSV_HEADER)],
    [
      'other headings in another order',
      ' Seats (max) ,NAME*,Level,Resource_Type,Features\n6,Birch,-1,room,"Screen, Whiteboard"',
    ],
    ['reformatted numbers', createResourceCsv('room,Birch,−1.0,"6,00",Screen; Whiteboard,1')],
    ['full-width characters', createResourceCsv('ｒｏｏｍ,Birch,－１,６,Screen; Whiteboard,')],
    [
      'other words and spacing',
      createResourceCsv('Meeting Room.,\u00a0Birch ,-1, 6 ,"Screen\nWhiteboard\n",TRUE,,'),
    ],
  ])('accepts %s', (_description, csv) => {
    expect(readRows(csv)).toMatchObject([{ ...BIRCH, action: 'create', problems: [] }]);
  });

  test.each([
    ['hall,Oak,2,6,,', { code: 'invalid', column: 'type', value: 'hall' }],
    ['room,,2,6,,', { code: 'required', column: 'name' }],
    ['room,Oak,2,,,', { code: 'required', column: 'capacity' }],
    ['room,Oak,2,201,,', { code: 'invalid', column: 'capacity', value: '201' }],
    ['room,Oak,2,1.000,,', { code: 'invalid', column: 'capacity', value: '1.000' }],
    ['room,Oak,2,6.5,,', { code: 'invalid', column: 'capacity', value: '6.5' }],
    ['room,Oak,2,6,,maybe', { code: 'invalid', column: 'active', value: 'maybe' }],
    ['room,BIRCH,-1,6,,', { code: 'duplicate', firstLine: 2 }],
    ['room,Oak,2,6,,yes,surplus', { code: 'extra_cells' }],
    ['room,"Oak,2,6,,', { code: 'unmatched_quote' }],
  ])('reports the problem of %s', (line, expectedProblem) => {
    const [, row] = readRows(createResourceCsv(BIRCH_LINE, line));

    expect(row).toMatchObject({ line: 3, action: 'invalid', problems: [expectedProblem] });
  });

  test('numbers lines as a spreadsheet does', () => {
    const csv = `Title\n\n${createResourceCsv('room,Oak,2,6,"A\nB",', '', BIRCH_LINE)}`;

    expect(readRows(csv).map(({ line }) => line)).toEqual([4, 6]);
  });

  test.each([
    ['a missing column', 'type,name\nroom,Oak', { floor: 'required' }],
    ['a repeated column', 'type,name,floor,Name\nroom,Oak,2,Elm', { name: 'invalid' }],
    ['no header', BIRCH_LINE, { type: 'required', name: 'required', floor: 'required' }],
  ])('rejects a file with %s', (_description, csv, fields) => {
    expect(() => readResourceCsv(csv)).toThrow(expect.objectContaining({ details: { fields } }));
  });

  test('lists the columns that it ignores', () => {
    expect(readResourceCsv(',type,name,floor,Owner,').ignoredColumns).toEqual(['Owner']);
  });
});

describe('matching existing resources', () => {
  test('ignores case, spacing, leading zeros of a floor and typographic punctuation', () => {
    const resource = { ...BIRCH, name: "O'Neil - Café", floor: '02' };

    const rows = readRows('type,name,floor\nroom,o’neil  – cafe\u0301,2', [resource]);

    expect(rows).toMatchObject([{ ...resource, action: 'unchanged' }]);
  });

  test('keeps the capacity and status of empty cells, and clears the equipment', () => {
    const resource = { ...BIRCH, active: false };

    const rows = readRows(createResourceCsv('room,Birch,-1,,,'), [resource]);

    expect(rows).toMatchObject([{ ...resource, equipment: [], changedColumns: ['equipment'] }]);
  });
});

describe('an export with special characters in every text', () => {
  const texts = fc
    .string({ unit: fc.constantFrom(...`=+-@'",;|\t\r\n a1é`), maxLength: 8 })
    .map((text) => text.trim());
  const labels = texts.filter((text) => text !== '');
  const resources = fc
    .record({ name: labels, floor: texts, equipment: fc.array(labels, { maxLength: 3 }) })
    .map((fields) => ({ ...BIRCH, ...fields }));

  function assertForAllExports(check) {
    fc.assert(
      fc.property(resources, (resource) => check(createResourceFile([resource]).body, resource)),
      { seed: 20270608, numRuns: 2000 },
    );
  }

  test('changes nothing when imported', () => {
    assertForAllExports((csv, resource) => {
      expect(readRows(csv, [resource]).map(({ action }) => action)).toEqual(['unchanged']);
    });
  });

  test('starts no formula, even if it is split at semicolons or tabs', () => {
    assertForAllExports((csv) => {
      expect(csv).not.toMatch(/[;\t\r\n][" ]*[=+\-@]/);
    });
  });
});
