import { selectTickIndexes } from './selectTickIndexes';

test('every bar gets a tick when a label fits one bar', () => {
  expect(selectTickIndexes(3, 1)).toEqual([0, 1, 2]);
});

test('an incomplete last group gets no tick', () => {
  expect(selectTickIndexes(13, 5)).toEqual([2, 7]);
});

test('a chart narrower than one label gets one tick', () => {
  expect(selectTickIndexes(3, 10)).toEqual([1]);
});
