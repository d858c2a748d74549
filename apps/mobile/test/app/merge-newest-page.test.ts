import {mergeNewestPage} from '../../src/features/explore/merge-newest-page.ts';

/** Each character of `ids` is a note, and a later letter is a newer note. */
function createPage(ids, nextCursor) {
  return {items: [...ids].map((id) => ({id, publishedAt: new Date(id.charCodeAt(0)).toISOString()})), nextCursor};
}

const loadedData = {pages: [createPage('fed', 'd'), createPage('cba', 'a')], pageParams: [undefined, 'd']};

test('prepends new notes and keeps the loaded ones', () => {
  expect(mergeNewestPage(loadedData, createPage('hgf', 'f')).pages).toEqual([
    createPage('hgfed', 'd'),
    createPage('cba', 'a'),
  ]);
});

test('drops a note that has left the newest page', () => {
  expect(mergeNewestPage(loadedData, createPage('gfd', 'd')).pages[0]).toEqual(createPage('gfd', 'd'));
});

test('drops a note that has left the end of the newest page', () => {
  expect(mergeNewestPage(loadedData, createPage('fec', 'c')).pages).toEqual([
    createPage('fec', 'd'),
    createPage('ba', 'a'),
  ]);
});

test('restarts from a page that does not overlap the list', () => {
  expect(mergeNewestPage(loadedData, createPage('zyx', 'x')).pages).toEqual([createPage('zyx', 'x')]);
});
