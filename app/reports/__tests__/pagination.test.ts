import { markup } from '../pdf/markup';
import { paginateSections, type Section } from '../pdf/pagination';

/** The row ranges on each page. A page fits 30 rows, and each frame takes the height of 2. */
function paginateRows(...rowCounts: number[]) {
  const sections = rowCounts.map((rowCount): Section => ({
    frameHeightPx: 20,
    rowHeightPx: 10,
    rowCount,
    render: (startIndex, endIndex) => markup`${startIndex}..${endIndex}`,
  }));
  return paginateSections(sections, 300).map((page) => markup`${page}`.source.match(/\d+\.\.\d+/g));
}

test('keeps sections that fit exactly on one page', () => {
  expect(paginateRows(13, 13)).toEqual([['0..13', '0..13']]);
});

test('splits a long section across pages', () => {
  expect(paginateRows(10, 45)).toEqual([['0..10', '0..16'], ['16..44'], ['44..45']]);
});

test('moves a section of 14 rows to the next page whole', () => {
  expect(paginateRows(13, 14)).toEqual([['0..13'], ['0..14']]);
});

test('starts a long section on the next page when fewer than 7 rows would fit', () => {
  expect(paginateRows(20, 20)).toEqual([['0..20'], ['0..20']]);
});
