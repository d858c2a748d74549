import {describe, expect, test} from 'vitest';
import {mergeNoteContent} from '../../src/notes/merge-note-content.ts';
import {buildHome} from '../support/build-home.ts';

function mergeChanges(baseFields, localChanges, remoteChanges) {
  const base = buildHome(baseFields);
  return mergeNoteContent({
    base,
    local: buildHome({...base, ...localChanges}),
    remote: buildHome({...base, ...remoteChanges}),
  });
}

/** Builds one photo for each hexadecimal digit, which ends its ID. */
function buildPhotos(digits) {
  return {photos: [...digits].map((digit) => ({id: `00000000-0000-4000-8000-00000000000${digit}`}))};
}

test('keeps changes to different fields', () => {
  expect(mergeChanges({}, {title: 'Local'}, {scoreBuild: 5})).toMatchObject({title: 'Local', scoreBuild: 5});
});

test('keeps a cleared field cleared', () => {
  expect(mergeChanges({areaPing: 20}, {title: 'Local'}, {areaPing: null}).areaPing).toBeNull();
});

test('prefers the local value of a field that both sides changed', () => {
  expect(mergeChanges({}, {title: 'Local'}, {title: 'Remote'}).title).toBe('Local');
});

test('merges nested objects by field', () => {
  const merged = mergeChanges(
    {},
    {agentRating: {rating: 4}, privateDetails: {offerPrice: 100}},
    {agentRating: {partyType: 'agent'}, privateDetails: {decisionStatus: 'signed'}},
  );

  expect(merged).toMatchObject({
    agentRating: {partyType: 'agent', rating: 4},
    privateDetails: {offerPrice: 100, decisionStatus: 'signed'},
  });
});

test.each([
  ['deal type and price', {dealType: 'rent', price: 18_000}, {price: 17_000}, {dealType: 'buy', price: 9_000_000}],
  ['floors', {floor: 3, totalFloors: 12}, {floor: 10}, {totalFloors: 5}],
  ['address parts', {city: '臺北市', district: '大安區'}, {address: '復興南路'}, {city: '新北市', district: '板橋區'}],
])('takes the %s from one side', (_name, baseFields, localChanges, remoteChanges) => {
  expect(mergeChanges(baseFields, localChanges, remoteChanges)).toMatchObject({...baseFields, ...localChanges});
});

test('keeps both versions of each long text', () => {
  const buildTexts = (text) => ({notes: text, agentRating: {comment: text}, privateDetails: {privateRemarks: text}});

  expect(mergeChanges({}, buildTexts('Local'), buildTexts('Remote'))).toMatchObject(buildTexts('Remote\nLocal'));
});

test('merges checklist answers by item, including a withdrawn answer', () => {
  const buildAnswers = (checklistAnswers) => ({privateDetails: {checklistAnswers}});

  const merged = mergeChanges(
    buildAnswers({noise: 'ok'}),
    buildAnswers({daylight: 'ok'}),
    buildAnswers({noise: 'ok', plumbing: 'problem'}),
  );

  expect(merged.privateDetails.checklistAnswers).toStrictEqual({daylight: 'ok', plumbing: 'problem'});
});

describe('photos', () => {
  test.each([
    ['added on both sides are all kept', '1', '12', '13', '132'],
    ['removed on either side are removed', '123', '23', '12', '2'],
    ['keep a remote reorder beside a local addition', '12', '123', '21', '213'],
    ['keep a local reorder beside a remote addition', '12', '21', '123', '213'],
    ['keep a new local photo as the cover', '1', '21', '13', '213'],
    ['keep the local order when both sides reordered', '123', '321', '213', '321'],
  ])('%s', (_name, base, local, remote, expected) => {
    expect(mergeChanges(buildPhotos(base), buildPhotos(local), buildPhotos(remote))).toMatchObject(
      buildPhotos(expected),
    );
  });

  test('stay owner-only when either side marks an ad image', () => {
    const [photo] = buildPhotos('1').photos;

    const merged = mergeChanges({photos: [photo]}, {}, {photos: [{...photo, isAdImage: true}]});

    expect(merged.photos).toEqual([{...photo, isAdImage: true}]);
  });
});

test.each([
  ['too many photos', {}, buildPhotos('012345'), buildPhotos('6789a')],
  ['too long a text', {}, {notes: 'a'.repeat(1000)}, {notes: 'b'.repeat(1000)}],
  ['a parking area above the total', {areaPing: 30}, {parkingAreaPing: 10}, {areaPing: 8}],
])('returns null for a result with %s', (_name, baseFields, localChanges, remoteChanges) => {
  expect(mergeChanges(baseFields, localChanges, remoteChanges)).toBeNull();
});
