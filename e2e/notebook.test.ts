import {expect} from '@playwright/test';
import {createRotatedPhoto} from '../apps/server/test/support/images.ts';
import {test} from './support/fixtures.ts';

const VIEWINGS = [
  {title: 'Home A', rent: '1萬8', score: 3},
  {title: 'Home B', rent: '１５，５００', score: 5},
  {title: 'Home C', rent: '22000', score: 4},
];

async function recordViewing(page, {title, rent, score}) {
  await page.getByRole('button', {name: 'New note'}).last().click();
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await page.getByRole('textbox', {name: 'Monthly rent'}).fill(rent);
  for (const scoreName of ['Layout', 'Construction quality', 'Surroundings']) {
    await page.getByRole('radio', {name: `${scoreName}: ${score} of 5`}).click();
  }
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Add photo'}).click();
  await (await fileChooser).setFiles({name: 'room.jpg', mimeType: 'image/jpeg', buffer: await createRotatedPhoto()});
  await page.getByText('1/10').waitFor();
  await page.getByRole('button', {name: 'Save', exact: true}).click();
}

test('three viewings recorded offline sync on reconnection and can be compared', async ({page, context, user}) => {
  await user.openApp(page);
  await context.setOffline(true);
  for (const viewing of VIEWINGS) {
    await recordViewing(page, viewing);
  }
  await expect(page.getByText('Pending')).toHaveCount(3);

  await context.setOffline(false);
  await expect(page.getByText('Pending')).toHaveCount(0);
  await page.getByRole('button', {name: 'Compare'}).click();
  for (const {title} of VIEWINGS) {
    await page.getByRole('checkbox', {name: title}).click();
  }
  await page.getByRole('button', {name: 'Compare 3 notes'}).click();

  await expect(page.getByLabel('Home B, Monthly rent, NT$15,500, Best')).toBeVisible();
});

test('a second device gets the note and its photo', async ({page, browser, user}) => {
  await user.openApp(page);
  await recordViewing(page, VIEWINGS[0]);
  await expect(page.getByRole('button', {name: 'Home A'})).not.toContainText('Pending');

  const secondPage = await browser.newPage();
  await user.openApp(secondPage);

  await expect(secondPage.getByRole('button', {name: 'Home A'}).locator('img')).toHaveJSProperty('naturalWidth', 300);
});
