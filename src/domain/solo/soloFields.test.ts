import { parseSoloField, type SoloFieldName, stepSoloField } from './soloFields';

it.each<[SoloFieldName, string, number | null]>([
  ['clipCount', '0', null],
  ['clipCount', '1', 1],
  ['clipCount', '50', 50],
  ['clipCount', '51', null],
  ['clipCount', '\u0661\u0662', 12],
  ['clipLengthSec', '4', null],
  ['clipLengthSec', '5', 5],
  ['clipLengthSec', '600', 600],
  ['clipLengthSec', '601', null],
  ['restSec', '2', null],
  ['restSec', ' 3 ', 3],
  ['restSec', '1:30', 90],
  ['restSec', '2 min', 120],
  ['restSec', '601', null],
  ['restSec', '4.5', null],
  ['restSec', '1e2', null],
  ['restSec', '', null],
])('parses %s text %j as %p', (name, text, expected) => {
  expect(parseSoloField(name, text)).toBe(expected);
});

it.each<[SoloFieldName, number, 1 | -1, number]>([
  ['clipCount', 20, 1, 21],
  ['clipCount', 1, -1, 1],
  ['restSec', 10, -1, 9],
  ['restSec', 10, 1, 15],
  ['restSec', 17, -1, 15],
  ['restSec', 60, -1, 55],
  ['restSec', 60, 1, 75],
  ['restSec', 180, 1, 210],
  ['restSec', 600, 1, 600],
])('steps %s from %i in direction %i to %i', (name, value, direction, expected) => {
  expect(stepSoloField(name, value, direction)).toBe(expected);
});
