import {screen, waitFor} from '@testing-library/react-native';
import {pressButton, pressControl, setUpAppTests} from '../support/app-harness.tsx';
import {insertSales, LAST_YEAR} from '../support/price-transactions.ts';
import {SALE} from '../support/sale-content.ts';

const {launchWithNotes, restartApp, runSql} = setUpAppTests();

async function openSale(overrides = {}) {
  const services = await launchWithNotes([{...SALE, ...overrides}]);
  await pressButton(/Park view/);
  return services;
}

function listPriceRequests(services) {
  return services.network.requests.filter(({path}) => path.startsWith('/v1/prices/'));
}

beforeAll(async () => {
  await insertSales(runSql, '大安區', 5);
  await insertSales(runSql, '信義區', 4);
});

test('compares the asking price without parking', async () => {
  await openSale();

  expect(await screen.findByText('This home NT$1,004K/ping (parking deducted)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Against market median: -5.3%')).toBeOnTheScreen();
});

test('states the period of the transactions', async () => {
  await openSale();

  expect(await screen.findByText(`${LAST_YEAR}/1/1 – ${LAST_YEAR}/5/1`)).toBeOnTheScreen();
});

test('lists the transactions on a tap', async () => {
  await openSale();

  await pressButton('5 comparable transactions');

  const rows = screen.getAllByRole('listitem');
  expect(rows).toHaveLength(5);
  expect(rows[0]).toHaveTextContent(/NT\$1,060K\/pingParking deducted.*NT\$34\.8M · 30\.0 ping \+ 10\.0 ping parking/);
});

test.each([{parkingPrice: null}, {parkingAreaPing: null}])('includes parking for a sale with %j', async (overrides) => {
  await openSale(overrides);

  expect(await screen.findByText('This home NT$847K/ping (parking included)')).toBeOnTheScreen();
  expect(screen.getByText('Median NT$870K/ping')).toBeOnTheScreen();
});

test('labels the transactions whose price per ping includes parking', async () => {
  await openSale({parkingPrice: null});

  await pressButton('5 comparable transactions');

  expect(screen.getAllByText('Parking included')).toHaveLength(5);
});

test('hides the section with fewer than five transactions', async () => {
  const services = await openSale({district: '信義區'});

  await waitFor(() => expect(listPriceRequests(services)).toHaveLength(1));

  await expect(screen.findByText('Registered prices', {}, {timeout: 1000})).rejects.toThrow('Unable to find');
});

test('stays available offline after a restart', async () => {
  const services = await openSale();
  await screen.findByText('Registered prices');
  services.network.setOnline(false);

  await restartApp(services);
  await pressButton(/Park view/);

  expect(screen.getByText('Median NT$1,060K/ping')).toBeOnTheScreen();
});

test('Compare highlights the home that is furthest below its median', async () => {
  await launchWithNotes([
    {...SALE, title: 'Home A'},
    {...SALE, title: 'Home B', price: 34_215_200},
  ]);

  await pressButton('Compare');
  await pressControl('checkbox', /Home A/);
  await pressControl('checkbox', /Home B/);
  await pressButton('Compare 2 notes');

  expect(await screen.findByLabelText('Home A, Against market median, -5.3%, Best')).toBeOnTheScreen();
  expect(screen.getByLabelText('Home B, Against market median, +10.0%')).toBeOnTheScreen();
});
