import { expandNumberedRun } from '@lintel/core/rules/numbered-run';
import { expect, test } from 'vitest';

test.each([
  ['P08', 'p11', ['P08', 'P09', 'P10', 'P11']],
  ['Desk 9', 'Desk 11', ['Desk 9', 'Desk 10', 'Desk 11']],
  ['2.01', '2.03', ['2.01', '2.02', '2.03']],
  ['1A', '3A', ['1A', '2A', '3A']],
])('expands %s to %s', (firstName, lastName, names) => {
  expect(expandNumberedRun(firstName, lastName)).toEqual({ names });
});

test.each([
  ['Birch', 'Oak', 'not_a_run'],
  ['P01', 'Q80', 'not_a_run'],
  ['1.01', '2.40', 'not_a_run'],
  ['P80', 'P01', 'reversed'],
  ['P1', 'P1001', 'too_long'],
])('rejects %s to %s as %s', (firstName, lastName, problem) => {
  expect(expandNumberedRun(firstName, lastName)).toEqual({ problem });
});
