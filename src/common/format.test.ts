import { formatBytes, formatRelativeDate, formatTimestamp } from './format';

it.each([
  [0, '0 B'],
  [999_600, '1.0 MB'],
  [639e6, '639 MB'],
  [1.83e9, '1.8 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
  [7.9, '0:07'],
  [3723, '1:02:03'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatTimestamp(seconds)).toBe(expected);
});

it('calls the minute before midnight yesterday', () => {
  expect(formatRelativeDate(new Date(2027, 0, 10, 23, 59), new Date(2027, 0, 11, 0, 1))).toBe(
    'Yesterday'
  );
});
