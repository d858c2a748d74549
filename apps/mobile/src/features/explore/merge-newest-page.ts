import type {InfiniteData} from '@tanstack/react-query';
import type {Page} from '@viewing-notes/domain/api/pagination';
import takeRightWhile from 'lodash/takeRightWhile.js';

/**
 * Replaces the head of a loaded newest-first list with a freshly fetched first page. When the two do not overlap,
 * items between them may be missing, so the list restarts from `newestPage`.
 */
export function mergeNewestPage<Item extends {id: string}>(
  data: InfiniteData<Page<Item>>,
  newestPage: Page<Item>,
): InfiniteData<Page<Item>> {
  const [firstPage, ...laterPages] = data.pages;
  const newestIds = new Set(newestPage.items.map(({id}) => id));
  if (newestPage.nextCursor === null || !firstPage?.items.some(({id}) => newestIds.has(id))) {
    return {pages: [newestPage], pageParams: [undefined]};
  }
  const olderItems = takeRightWhile(firstPage.items, ({id}) => !newestIds.has(id));
  return {...data, pages: [{...firstPage, items: [...newestPage.items, ...olderItems]}, ...laterPages]};
}
