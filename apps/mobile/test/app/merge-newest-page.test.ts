import {mergeNewestPage} from '../../src/features/explore/merge-newest-page.ts';

function createPage(ids, nextCursor) {
  return {items: [...ids].map((id) => ({id})), nextCursor};
}

const loadedData = {pages: [createPage('fed', 'd'), createPage('cba', 'a')], pageParams: [undefined, 'd']};

test('prepends new items and keeps the loaded ones', () => {
  expect(mergeNewestPage(loadedData, createPage('hgf', 'f')).pages).toEqual([
    createPage('hgfed', 'd'),
    createPage('cba', 'a'),
  ]);
});

test('drops an item that has left the newest page', () => {
  expect(mergeNewestPage(loadedData, createPage('gfd', 'd')).pages[0]).toEqual(createPage('gfd', 'd'));
});

test('restarts from a page that does not overlap the list', () => {
  expect(mergeNewestPage(loadedData, createPage('zyx', 'x')).pages).toEqual([createPage('zyx', 'x')]);
});
