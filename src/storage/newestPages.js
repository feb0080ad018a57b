import { isObservation, observationsIn, timeOf } from "./pages";

// So that a list can begin before its survey is loaded, the survey's contents name the pages with
// its newest observations. Each is a mark, `{ page, time }`: nothing on that page is later, nor is
// anything on a page that is not named later than the last mark.

// More than a screen holds.
export const FIRST_ROWS = 12;
const MOST_MARKS = FIRST_ROWS + 1;

const newestFirst = (a, b) =>
  a.time === b.time ? b.page - a.page : a.time < b.time ? 1 : -1;

export const areValidMarks = (marks, pageCount) =>
  Array.isArray(marks) &&
  marks.every(
    (mark) => typeof mark?.time === "string" && mark.page < pageCount,
  );

/** The marks once a page holds these entries. A mark never moves back, or it would say less of the pages after it. */
export function marksWith(marks, page, entries) {
  let time = marks.find((mark) => mark.page === page)?.time;
  entries.forEach((entry) => {
    if (!(timeOf(entry) <= time) && isObservation(entry)) time = timeOf(entry);
  });
  if (time === undefined) return marks;
  return [{ page, time }, ...marks.filter((mark) => mark.page !== page)]
    .sort(newestFirst)
    .slice(0, MOST_MARKS);
}

/** The start of the list, newest first, as far as the pages at hand settle it. */
export function firstRowsIn(pages, marks) {
  const unread = marks.find(({ page }) => !pages[page]) ?? marks[FIRST_ROWS];
  return pages
    .flatMap((entries, page) =>
      observationsIn(entries).map((observation) => ({
        observation,
        page,
        time: timeOf(observation),
      })),
    )
    .filter((row) => !unread || newestFirst(row, unread) <= 0)
    .reverse()
    .sort(newestFirst)
    .map(({ observation }) => observation);
}

/** Reads pages until the first rows are settled, and gives them by number. */
export function readNewestPages(marks, readPage) {
  const pages = [];
  const times = [];
  for (const mark of marks) {
    if (times.filter((time) => time >= mark.time).length >= FIRST_ROWS) break;
    const { page, entries } = readPage(mark.page);
    pages[mark.page] = page;
    times.push(...entries.filter(isObservation).map(timeOf));
  }
  return pages;
}
