import { expect, test } from 'vitest';
import { findSharedBorders } from './findSharedBorders';

const parsePath = (text: string) => text.split(' ').map(vertex => vertex.split(',').map(Number));

test('an edge of two rings is returned once, and outer edges are not', () => {
  const rings = ['0,0 1,0 1,1 1,2 0,2 0,0', '1,0 2,0 2,2 1,2 1,1 1,0'].map(parsePath);
  expect(findSharedBorders(rings)).toEqual([parsePath('1,2 1,1 1,0')]);
});

test('rings that touch at a corner share no border', () => {
  const rings = ['0,0 1,0 1,1 0,0', '1,1 2,1 2,2 1,1'].map(parsePath);
  expect(findSharedBorders(rings)).toEqual([]);
});
