import { groupGalleryRows } from './groupGalleryRows';

it('starts a new row for each period and for each full row', () => {
  const dates = [20, 20, 20, 19, 15, 2].map(day => new Date(2026, 2, day));

  const rows = groupGalleryRows(
    dates.map(createdAt => ({ createdAt })),
    2,
    new Date(2026, 2, 20, 12)
  );

  expect(rows.map(row => [row.title, row.items.length, row.isLastOfPeriod])).toEqual([
    ['Today', 2, false],
    [null, 1, true],
    ['Yesterday', 1, true],
    ['Last 7 days', 1, true],
    [expect.stringContaining('2026'), 1, true],
  ]);
});
