import {describe, expect, test, vi} from 'vitest';
import {NOTE_SORTS} from '../../src/data/account.ts';
import {startBackend} from './support/test-backend.ts';

const {startPhone, startWithSyncedNote} = await startBackend();

const NOTES = [
  {title: 'A', price: 20_000, areaPing: 20, scoreLayout: 5, viewedOn: '2027-01-03', city: '新北市'},
  {title: 'B', scoreLayout: 3, dealType: 'buy', city: '臺北市', privateDetails: {decisionStatus: 'shortlisted'}},
  {title: 'C', price: 15_000, areaPing: 10, scoreLayout: 1, viewedOn: '2027-01-01', city: '臺北市'},
  {title: 'D', price: 15_000, scoreLayout: 3, viewedOn: '2027-01-02', privateDetails: {decisionStatus: 'shortlisted'}},
];

async function startWithNotes(contents) {
  const {phone} = await startPhone();
  phone.network.setOnline(false);
  contents.forEach((content) => phone.createNote(content));
  return phone;
}

test.each([
  ['newest', ['D', 'C', 'B', 'A']],
  ['price', ['D', 'C', 'A', 'B']],
  ['score', ['A', 'D', 'B', 'C']],
  ['pricePerPing', ['A', 'C', 'D', 'B']],
  ['viewedOn', ['A', 'D', 'C', 'B']],
])('the sort %s puts unknown values last and the newer of equal values first', async (sort, expectedTitles) => {
  const phone = await startWithNotes(NOTES);

  expect(phone.listTitles({sort})).toEqual(expectedTitles);
});

test.each([
  [{dealType: 'buy'}, ['B']],
  [{city: '臺北市'}, ['C', 'B']],
  [{decisionStatus: 'shortlisted'}, ['D', 'B']],
  [{dealType: 'rent', city: '臺北市'}, ['C']],
])('the filter %j selects %j', async (filter, expectedTitles) => {
  const phone = await startWithNotes(NOTES);

  expect(phone.listTitles(filter)).toEqual(expectedTitles);
});

test.each([{}, {dealType: 'buy'}, {city: '臺北市'}, {decisionStatus: 'signed'}, {dealType: 'buy', city: '臺北市'}])(
  'one index serves the filter %j together with each sort',
  async (filter) => {
    const phone = await startWithNotes([]);
    const execute = vi.spyOn(phone.connection, 'execute');
    const expectedAccess = Object.keys(filter).length > 0 ? 'SEARCH' : 'SCAN';

    for (const sort of NOTE_SORTS) {
      phone.listTitles({...filter, sort});
      const [sql, parameters] = execute.mock.lastCall;
      expect(phone.connection.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters)).toMatchObject([
        {detail: expect.stringContaining(`${expectedAccess} note_summaries USING INDEX`)},
      ]);
    }
  },
);

test('a page has at most limit notes', async () => {
  const phone = await startWithNotes(NOTES);

  expect(phone.listTitles({}, 2)).toEqual(['D', 'C']);
});

test('listCities names each city once', async () => {
  const phone = await startWithNotes(NOTES);

  expect(phone.account.notes.listCities()).toEqual(['臺北市', '新北市']);
});

describe('search', () => {
  test.each([
    ['the title', {title: '河景兩房'}, '河景'],
    ['the address', {address: '復興南路一段'}, '南路'],
    ['an address typed in full', {city: '臺北市', district: '信義區', address: '松仁路'}, '台北市信義區松仁路'],
    ['an English district name', {city: '臺北市', district: '信義區'}, 'xinyi'],
    ['the complex name', {complexName: '水岸花園'}, '水岸'],
    ['the notes', {notes: '浴室\n有壁癌'}, '壁癌'],
    ['the agent comment', {agentRating: {comment: '遲到'}}, '遲到'],
    ['the private remarks', {privateDetails: {privateRemarks: '可議價'}}, '議價'],
    ['the contact', {privateDetails: {contactDetails: '陳先生 0912'}}, '0912'],
    ['台 with 臺', {title: '有陽台'}, '陽臺'],
    ['臺 with 台', {city: '臺中市'}, '台中'],
    ['half width with full width', {title: 'A7 站'}, 'ａ７'],
    ['full width with half width', {title: 'Ａ７站'}, 'a7'],
    ['% as text', {title: '公設 30%'}, '%'],
    ['_ as text', {title: 'unit_b'}, '_'],
    ['a backslash as text', {title: 'a\\b'}, '\\'],
    ['quotes as text', {title: `"it's"`}, `"it's"`],
    ['words in different fields', {title: '河景', notes: '有電梯'}, ' 電梯　河景 '],
  ])('matches %s', async (_name, content, searchText) => {
    const phone = await startWithNotes([{title: 'Other'}, {title: 'Expected', ...content}]);

    expect(phone.listTitles({searchText})).toEqual([content.title ?? 'Expected']);
  });

  test('requires every word', async () => {
    const phone = await startWithNotes([{title: '河景 電梯'}, {title: '河景'}, {title: '電梯'}]);

    expect(phone.listTitles({searchText: '電梯 河景'})).toEqual(['河景 電梯']);
  });

  test('ignores blank text', async () => {
    const phone = await startWithNotes(NOTES);

    expect(phone.listTitles({searchText: ' 　'})).toHaveLength(NOTES.length);
  });

  test('accepts a paste of 5,000 words', async () => {
    const phone = await startWithNotes([{title: 'word'}]);

    expect(phone.listTitles({searchText: 'word '.repeat(5000)})).toEqual(['word']);
  });

  test('follows an edit from another device', async () => {
    const {phone, tablet, noteId} = await startWithSyncedNote({title: 'Before'});
    tablet.editNote(noteId, {title: 'After'});
    await tablet.waitUntilIdle();

    await phone.syncFully();

    expect(phone.listTitles({searchText: 'before'})).toEqual([]);
    expect(phone.listTitles({searchText: 'after'})).toEqual(['After']);
  });
});
