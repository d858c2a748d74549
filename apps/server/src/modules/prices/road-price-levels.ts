import {sql} from 'kysely';
import type {DatabaseTransaction} from '../../database/connection.ts';
import {MAX_TRANSACTION_AGE_DAYS, UNREGISTERED_AGE_YEARS} from './price-transaction.ts';

/**
 * Recalculates `road_price_levels`: the logarithm of a road section's price per ping, relative to homes of the same
 * kind and decade of age in its district. The registry has no coordinates, so this is the measure of similar location.
 * Each building counts once, and dividing by the building count plus one moves a road with little data towards zero.
 */
export async function updateRoadPriceLevels(transaction: DatabaseTransaction, today: string): Promise<void> {
  await sql`DELETE FROM road_price_levels`.execute(transaction);
  await sql`
    WITH prices AS (
      SELECT deal_type, city, district, road || coalesce(section, '') AS road_section,
        CASE deal_type WHEN 'buy' THEN building_type = 'townhouse' ELSE rental_type = 'whole_home' END AS home_kind,
        floor(coalesce(abs(${today}::date - completed_on)::float8 / 365.25, ${UNREGISTERED_AGE_YEARS}) / 10) AS age_decade,
        ln(coalesce(
          CASE deal_type WHEN 'buy' THEN (price - parking_price) / (area_ping - parking_area_ping) END,
          price / area_ping
        )) AS log_price,
        1::float8 / count(*) OVER (PARTITION BY deal_type, city, district, coalesce(completed_on::text, id)) AS weight
      FROM price_transactions
      WHERE transacted_on >= ${today}::date - ${MAX_TRANSACTION_AGE_DAYS}::int
    ), residuals AS (
      SELECT *, log_price - sum(weight * log_price) OVER peers / sum(weight) OVER peers AS residual
      FROM prices
      WINDOW peers AS (PARTITION BY deal_type, city, district, home_kind, age_decade)
    )
    INSERT INTO road_price_levels (deal_type, city, district, road_section, price_level)
    SELECT deal_type, city, district, road_section, sum(weight * residual) / (sum(weight) + 1)
    FROM residuals
    WHERE road_section IS NOT NULL
    GROUP BY deal_type, city, district, road_section
  `.execute(transaction);
}
