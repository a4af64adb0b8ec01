import {dependencies} from '../../package.json';
import {unwrapParagraphs} from '../../scripts/licences/unwrapParagraphs';
import {LICENCE_NOTICES} from '../../src/assets/licences';

const titles = LICENCE_NOTICES.map(notice => notice.title);

test('each dependency except patch-package has a notice', () => {
  const unlistedNames = Object.keys(dependencies).filter(
    name => !titles.includes(name),
  );

  expect(unlistedNames).toEqual(['patch-package']);
});

test.each([
  ['Voices of Coach and Rival', 'Carnegie Mellon University'],
  ['Voices of Friend and Calm', 'Nagoya Institute of Technology'],
  ['Barlow typeface', 'SIL OPEN FONT LICENSE Version 1.1'],
  ['Material Design Icons', 'Apache License Version 2.0'],
])('the notice "%s" contains "%s"', (title, expectedText) => {
  const notice = LICENCE_NOTICES.find(candidate => candidate.title === title);

  expect(notice.text).toContain(expectedText);
});

test('titles are unique', () => {
  expect(new Set(titles).size).toBe(titles.length);
});

test('unwrapParagraphs joins the lines of each paragraph', () => {
  expect(unwrapParagraphs('one\r\n  two\n-----\n\nthree\n')).toBe(
    'one two\n\nthree',
  );
});

test('unwrapParagraphs starts a paragraph at each list item', () => {
  expect(unwrapParagraphs('Terms:\n 1. one\n    two\n 2. three')).toBe(
    'Terms:\n\n1. one two\n\n2. three',
  );
});
