import {hashKey, useQueries} from '@tanstack/react-query';
import type {PriceReference} from '@viewing-notes/domain/api/prices';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import {buildPriceReferenceQuery} from '@viewing-notes/domain/prices/reference-query';
import compact from 'lodash/compact.js';
import isEqual from 'lodash/isEqual.js';
import uniqWith from 'lodash/uniqWith.js';
import {useAccount} from '../account/account-context.ts';

const STALE_TIME_MS = 60 * 60 * 1000;

/** Returns each home's reference, or null while it is unknown. The last result is stored for offline use. */
export function usePriceReferences(homes: readonly HomeDescription[]): (PriceReference | null)[] {
  const {api, responseCache} = useAccount();
  const homeQueries = homes.map((home) => buildPriceReferenceQuery(home));
  const distinctQueries = uniqWith(compact(homeQueries), isEqual);
  const results = useQueries({
    queries: distinctQueries.map((query) => {
      const queryKey = ['priceReference', query];
      return {
        queryKey,
        queryFn: async (): Promise<PriceReference> => {
          const reference = await api.fetchPriceReference(query);
          responseCache.setResponse(hashKey(queryKey), reference);
          return reference;
        },
        initialData: () => responseCache.getResponse<PriceReference>(hashKey(queryKey)),
        initialDataUpdatedAt: 0,
        staleTime: STALE_TIME_MS,
      };
    }),
  });
  return homeQueries.map(
    (homeQuery) => results[distinctQueries.findIndex((query) => isEqual(query, homeQuery))]?.data ?? null,
  );
}
