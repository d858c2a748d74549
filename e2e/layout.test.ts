// These tests need a real layout engine, which the Jest renderer lacks.
import {expect} from '@playwright/test';
import {NOTE_MAX_LENGTHS, NOTE_RANGES} from '@viewing-notes/domain/notes/note-limits';
import {test} from './support/fixtures.ts';

const SMALL_PHONE = {width: 320, height: 568};
const SCREEN_MARGIN = 16;
const MIN_TOUCH_SIZE = 44;
const LARGEST_NOTE = {
  title: 'W'.repeat(NOTE_MAX_LENGTHS.title),
  price: NOTE_RANGES.price.max,
  areaPing: NOTE_RANGES.areaPing.max,
};

test.use({viewport: SMALL_PHONE});

test.beforeEach(async ({page, user}) => {
  await user.createNote(LARGEST_NOTE);
  await user.openApp(page);
  await page.getByText(LARGEST_NOTE.title).hover();
});

/** Omits links: the only one is the preview's substitute for the native back button. */
async function listSmallControls(page) {
  const names = [];
  for (const role of ['button', 'radio', 'switch', 'tab', 'textbox', 'searchbox']) {
    for (const control of await page.getByRole(role).all()) {
      const {width, height} = await control.boundingBox();
      if (Math.min(width, height) < MIN_TOUCH_SIZE) {
        names.push(await control.ariaSnapshot());
      }
    }
  }
  return names;
}

/** Splits the element's first text node where the browser wraps it. Omits zero-width characters. */
function listTextLines(locator) {
  return locator.evaluate(({firstChild: textNode, ownerDocument}) => {
    const lineByTop = new Map();
    const range = ownerDocument.createRange();
    for (let index = 0; index < textNode.length; index++) {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + 1);
      const {top, width} = range.getBoundingClientRect();
      if (width >= 1) {
        lineByTop.set(top, (lineByTop.get(top) ?? '') + range.toString());
      }
    }
    return [...lineByTop.values()];
  });
}

test('the largest rent stays inside its card on a small phone', async ({page}) => {
  const {x, width} = await page.getByText('NT$10,000,000,000/mo').boundingBox();

  expect(x + width).toBeLessThan(SMALL_PHONE.width - SCREEN_MARGIN);
});

test('the largest rent has all its digits on one line of its card', async ({page}) => {
  const [firstLine] = await listTextLines(page.getByText('NT$10,000,000,000/mo'));

  expect(firstLine).toContain('10,000,000,000');
});

test('the largest rent wraps at a comma in a comparison of four notes', async ({page, user}) => {
  const otherTitles = ['Home A', 'Home B', 'Home C'];
  for (const title of otherTitles) {
    await user.createNote({title});
  }
  await page.reload();
  await page.getByRole('button', {name: 'Compare'}).click();
  for (const title of [...otherTitles, LARGEST_NOTE.title]) {
    await page.getByRole('checkbox', {name: title}).click();
  }

  await page.getByRole('button', {name: 'Compare 4 notes'}).click();

  const cell = page.getByRole('group', {name: 'Monthly rent, NT$10,000,000,000'});
  const [firstLine] = await listTextLines(cell.getByText('10,000'));
  expect(firstLine).toBe('10,000,');
});

test('the touch targets of My Notes, Note detail and the editor are at least 44 points', async ({page}) => {
  expect(await listSmallControls(page)).toEqual([]);

  await page.getByText(LARGEST_NOTE.title).click();
  await page.getByRole('button', {name: 'Edit'}).waitFor();
  expect(await listSmallControls(page)).toEqual([]);

  await page.getByRole('button', {name: 'Edit'}).click();
  await page.getByRole('button', {name: 'Checklist'}).click();
  expect(await listSmallControls(page)).toEqual([]);
});
