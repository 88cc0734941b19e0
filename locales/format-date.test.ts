import { formatCalendarTime, formatRelativeTime } from './format-date';

// These times have no offset, so they are local in every time zone.
const CURRENT_TIME = new Date('2027-01-09T09:41:00');

it.each([
  ['2027-01-09T09:41:40', 'Just now'],
  ['2027-01-09T09:40:30', 'Just now'],
  ['2027-01-09T09:29:00', '12 min ago'],
  ['2027-01-09T07:30:00', '2 h ago'],
  ['2027-01-08T23:00:00', 'Yesterday'],
  ['2027-01-05T12:00:00', '5 Jan'],
  ['2026-12-30T12:00:00', '30 Dec 2026'],
  ['2027-01-09T11:00:00', 'Today, 11:00'],
])('formats the relative time of %s as "%s"', (date, expectedText) => {
  expect(formatRelativeTime(date, CURRENT_TIME)).toBe(expectedText);
});

it.each([
  ['2027-01-09T09:29:00', 'Today, 09:29'],
  ['2027-01-08T23:59:00', 'Yesterday, 23:59'],
  ['2027-01-07T08:05:00', '7 Jan 2027, 08:05'],
])('formats the calendar time of %s as "%s"', (date, expectedText) => {
  expect(formatCalendarTime(date, CURRENT_TIME)).toBe(expectedText);
});
