import {type Kysely, sql} from 'kysely';

async function createPriceTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE price_transactions (
      id text PRIMARY KEY,
      deal_type text NOT NULL CHECK (deal_type IN ('rent', 'buy')),
      city text NOT NULL,
      district text,
      address text NOT NULL,
      road text,
      section text,
      lane text,
      transacted_on date NOT NULL,
      price bigint NOT NULL CHECK (price > 0),
      area_ping double precision NOT NULL CHECK (area_ping > 0),
      has_parking boolean NOT NULL,
      parking_price bigint CHECK (parking_price < price),
      parking_area_ping double precision CHECK (parking_area_ping < area_ping),
      floor smallint,
      total_floors smallint,
      completed_on date,
      building_type text NOT NULL,
      rental_type text
    );
    CREATE INDEX price_transactions_district ON price_transactions (deal_type, city, district, completed_on);

    CREATE TABLE road_price_levels (
      deal_type text NOT NULL,
      city text NOT NULL,
      district text,
      road_section text NOT NULL,
      price_level double precision NOT NULL,
      UNIQUE NULLS NOT DISTINCT (deal_type, city, district, road_section)
    );
  `.execute(database);
}

export {createPriceTables as up};
