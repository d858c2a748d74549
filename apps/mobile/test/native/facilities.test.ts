import {createFacilityService} from '../../src/native/facilities.ts';

test('evaluates the facility file on first use, not on creation', () => {
  const requireFacilityFile = jest.fn(() => ({isNationwide: true, dataset: {cell: 'rows'}}));

  const facilities = createFacilityService(requireFacilityFile);

  expect(requireFacilityFile).not.toHaveBeenCalled();
  expect(facilities.loadDataset()).toEqual({cell: 'rows'});
});
