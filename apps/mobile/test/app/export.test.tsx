import {parse} from 'csv-parse/sync';
import {openTab, pressButton, setUpAppTests} from '../support/app-harness.tsx';
import {SALE} from '../support/sale-content.ts';

const {launchWithNotes} = setUpAppTests();

async function exportCsvRow(content) {
  const services = await launchWithNotes([{title: 'Park view', ...content}]);
  await openTab('Profile');
  await pressButton('Export for Excel (CSV)');
  return parse(services.sharing.shareFile.mock.lastCall[0].content, {bom: true, columns: true})[0];
}

test("the CSV has a sale's true cost and red flags", async () => {
  const row = await exportCsvRow({
    ...SALE,
    privateDetails: {checklistAnswers: {concrete_condition: 'problem'}},
  });

  expect(row).toMatchObject({
    'Per ping without parking': '1003676',
    'Common-area ratio (%)': '32',
    'Monthly mortgage': '94197',
    'Red flags': 'Crumbling concrete',
  });
});

test("the CSV has a rental's monthly cost", async () => {
  const row = await exportCsvRow({price: 15_500, electricityPricePerKwh: 3});

  expect(row['Estimated monthly cost']).toBe('16250');
});
