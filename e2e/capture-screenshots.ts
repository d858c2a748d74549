// Writes the README's screenshots from the browser preview. Its notes are examples, and use no third-party data.
import {randomUUID} from 'node:crypto';
import {mkdir} from 'node:fs/promises';
import {chromium} from '@playwright/test';
import {getTaiwanDate} from '@viewing-notes/domain/format/format-date';
import sharp from 'sharp';
import {renderRoomPicture} from '../apps/server/dev/sample-data/room-pictures.ts';
import {signInUser} from '../apps/server/test/support/api-client.ts';
import {findChromium, PHONE_VIEWPORT} from './support/browser.ts';
import {startDevEnvironment} from './support/dev-environment.ts';
import exampleNotes from './support/example-notes.json' with {type: 'json'};

const OUTPUT_DIRECTORY = 'docs/screenshots';
const RENDER_DELAY_MS = 1500;

async function addExampleNotes(apiUrl) {
  const user = await signInUser(apiUrl, 'screenshots');
  for (const {picture, ...content} of exampleNotes.toReversed()) {
    const photoId = randomUUID();
    const note = await user.createNote({...content, viewedOn: getTaiwanDate(), photos: [{id: photoId}]});
    await user.uploadPhoto(note.id, photoId, await renderRoomPicture(picture.roomType, picture.paletteName));
  }
}

async function captureScreen(page, name) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await sharp(await page.screenshot())
    .png({palette: true})
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

async function captureScreens(page) {
  await page.getByRole('button', {name: 'Google'}).click();
  const firstCard = page.getByRole('button', {name: exampleNotes[0].title});
  await firstCard.waitFor();
  await captureScreen(page, 'my-notes');

  await firstCard.click();
  await captureScreen(page, 'note-detail');
  await page.getByRole('button', {name: '編輯'}).click();
  await captureScreen(page, 'note-editor');

  await page.reload();
  await page.getByRole('button', {name: '比較'}).click();
  for (const {title} of exampleNotes) {
    await page.getByRole('checkbox', {name: title}).click();
  }
  await page.getByRole('button', {name: '比較'}).click();
  await captureScreen(page, 'compare');

  await page.reload();
  await page.getByRole('tab', {name: '探索'}).click();
  await captureScreen(page, 'explore');
}

await mkdir(OUTPUT_DIRECTORY, {recursive: true});
await using browser = await chromium.launch({executablePath: findChromium()});
const devEnvironment = await startDevEnvironment();
try {
  await addExampleNotes(devEnvironment.apiUrl);
  const page = await browser.newPage({viewport: PHONE_VIEWPORT, deviceScaleFactor: 2, locale: 'zh-TW'});
  await page.goto(`${devEnvironment.previewUrl}/?user=screenshots`);
  await captureScreens(page);
} finally {
  await devEnvironment.stop();
}
