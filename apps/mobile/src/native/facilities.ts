import type {FacilityDataset} from '@viewing-notes/domain/facilities/facility';
import type {FacilityService} from '../platform/device-services.ts';

/** `requireFacilityFile` wraps a `require` call, so that Metro evaluates the data on first use and not at startup. */
export function createFacilityService(
  requireFacilityFile: () => {isNationwide: boolean; dataset: FacilityDataset},
): FacilityService {
  return {
    loadDataset: () => requireFacilityFile().dataset,
    get isNationwide() {
      return requireFacilityFile().isNationwide;
    },
  };
}
