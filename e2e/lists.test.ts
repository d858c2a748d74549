// These tests need a real layout engine, which the Jest renderer lacks.
import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import times from 'lodash/times.js';
import {test} from './support/fixtures.ts';

test('a new note reaches Latest without moving the rows being read', async ({page, user}) => {
  await user.createPublicNote({title: 'Row being read'});
  await user.createPublicNote({title: 'Top row'});
  await user.openApp(page);
  await page.getByRole('tab', {name: 'Explore'}).click();
  await page.getByRole('radio', {name: 'Latest'}).click();
  const row = page.getByRole('button', {name: 'Row being read'});
  await row.hover();
  const initialBox = await row.boundingBox();

  await user.createPublicNote({title: 'Just published'});

  await page.getByRole('button', {name: 'New: Just published'}).waitFor();
  await expect.poll(() => row.boundingBox()).toEqual(initialBox);
});

test('a list of 5,000 notes mounts at most 30 rows while it scrolls', async ({page, user}) => {
  const note = await user.createNote();
  const items = times(5000, (index) => {
    const noteId = randomUUID();
    const createdAt = new Date(Date.parse(note.createdAt) - index * 1000).toISOString();
    return {type: 'note', noteId, note: {...note, id: noteId, createdAt, title: `Home ${index}`}};
  });
  await page.route('**/v1/me/changes*', (route) =>
    route.fulfill({json: {items: items.splice(0), nextCursor: '1', hasMore: false}}),
  );
  await user.openApp(page);
  const rowTitles = page.getByText(/^Home \d+$/);
  await rowTitles.first().hover();

  const rowCounts = [];
  for (let lastIndex = 0; lastIndex < 300;) {
    await page.mouse.wheel(0, 1500);
    const mountedIndexes = (await rowTitles.allTextContents()).map((title) => Number(title.replace('Home ', '')));
    rowCounts.push(mountedIndexes.length);
    lastIndex = Math.max(...mountedIndexes);
  }

  expect(Math.max(...rowCounts)).toBeLessThanOrEqual(30);
});
