import { limitLongEdge } from './imageSize';

it.each([
  { size: { width: 4032, height: 3024 }, expectedSize: { width: 2560, height: 1920 } },
  { size: { width: 3024, height: 4032 }, expectedSize: { width: 1920, height: 2560 } },
  { size: { width: 640, height: 480 }, expectedSize: { width: 640, height: 480 } },
  { size: { width: 20_000, height: 1 }, expectedSize: { width: 2560, height: 1 } },
])('limits $size to $expectedSize', ({ size, expectedSize }) => {
  expect(limitLongEdge(size, 2560)).toEqual(expectedSize);
});
