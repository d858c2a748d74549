import type {InfiniteData} from '@tanstack/react-query';
import type {PublicNote} from '@viewing-notes/domain/api/notes';
import type {Page} from '@viewing-notes/domain/api/pagination';

export type FeedData = InfiniteData<Page<PublicNote>>;

/**
 * Replaces the range of a loaded Latest list that a freshly fetched first page covers. When the two do not overlap,
 * notes between them may be missing, so the list restarts from `newestPage`.
 */
export function mergeNewestPage(data: FeedData, newestPage: Page<PublicNote>): FeedData {
  const firstLoadedNote = data.pages[0]?.items[0];
  const lastFetchedNote = newestPage.items.at(-1);
  if (
    newestPage.nextCursor === null ||
    !firstLoadedNote ||
    !lastFetchedNote ||
    isOlder(firstLoadedNote, lastFetchedNote)
  ) {
    return {pages: [newestPage], pageParams: [undefined]};
  }
  const pages = data.pages.map((page, pageIndex) => {
    const olderNotes = page.items.filter((note) => isOlder(note, lastFetchedNote));
    return {...page, items: pageIndex === 0 ? [...newestPage.items, ...olderNotes] : olderNotes};
  });
  return {...data, pages};
}

/** The server orders Latest by `publishedAt`, a fixed-width timestamp, and then by `id`. */
function isOlder(note: PublicNote, otherNote: PublicNote): boolean {
  return `${note.publishedAt} ${note.id}` < `${otherNote.publishedAt} ${otherNote.id}`;
}
