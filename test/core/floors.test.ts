import { parseNumberedFloor } from '@lintel/core/rules/floors';
import { expect, test } from 'vitest';

test.each([
  { type: 'room', floor: '2', expected: { kind: 'floor', number: '2' } },
  { type: 'room', floor: '-1', expected: { kind: 'level', number: '−1' } },
  { type: 'parking', floor: '2', expected: { kind: 'level', number: '2' } },
  { type: 'room', floor: 'Mezzanine', expected: undefined },
] as const)('parses floor $floor of a $type', ({ expected, ...resource }) => {
  expect(parseNumberedFloor(resource)).toEqual(expected);
});
