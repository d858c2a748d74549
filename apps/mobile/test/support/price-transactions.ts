export const LAST_YEAR = new Date().getFullYear() - 1;

/** Inserts one sale a month from January, at TWD 1,060,000 per ping without parking and TWD 870,000 with it. */
export function insertSales(runSql, district, saleCount) {
  return runSql(
    `INSERT INTO price_transactions (id, deal_type, city, district, address, road, section, transacted_on,
       price, area_ping, has_parking, parking_price, parking_area_ping, building_type)
     SELECT gen_random_uuid(), 'buy', '臺北市', $1, '信義路三段9號', '信義路', '三段', make_date($2, month, 1),
       34800000, 40, true, 3000000, 10, 'high_rise'
     FROM generate_series(1, $3::int) AS month`,
    [district, LAST_YEAR, saleCount],
  );
}
