import {expect, test} from 'vitest';
import {createFeedSerializer} from '../../src/modules/feed/feed-serializer.ts';
import {useTestServer} from '../support/use-test-server.ts';

const {owner, reader} = useTestServer();

test('omits a field that publicNoteSchema does not declare', async () => {
  const note = await reader.getNote((await owner.createPublicNote()).id);
  const noteJson = JSON.stringify({
    ...note,
    privateDetails: {offerPrice: 1},
    owner: {...note.owner, email: 'a@b.test'},
  });

  const body = createFeedSerializer()([{noteJson}], {sort: 'latest', limit: 20});

  expect(JSON.parse(body)).toEqual({items: [note], nextCursor: null});
});

test('shows an edit in the next feed response', async () => {
  const note = await owner.createPublicNote({title: 'Before'});
  await reader.listFeed();

  await owner.updateNote(note, {title: 'After'});

  expect(await reader.listFeed()).toMatchObject([{title: 'After'}]);
});

test("does not give one reader's like state to the next reader", async () => {
  await reader.likeNote((await owner.createPublicNote()).id);

  const feeds = [await reader.listFeed(), await owner.listFeed()];

  expect(feeds).toMatchObject([[{isLiked: true}], [{isLiked: false}]]);
});
