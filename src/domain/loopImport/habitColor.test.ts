import { findNearestTaskColor } from './habitColor';

test.each([
  ['#D32F2F', 'orange'],
  ['#F57C00', 'orange'],
  ['#F9A825', 'yellow'],
  ['#7CB342', 'lime'],
  ['#388E3C', 'green'],
  ['#1976D2', 'blue'],
  ['#8E24AA', 'purple'],
  ['#D81B60', 'pink'],
  ['#757575', 'gray'],
  ['', 'green'],
])('findNearestTaskColor maps %j to %s', (hexColor, expectedColor) => {
  expect(findNearestTaskColor(hexColor)).toBe(expectedColor);
});
