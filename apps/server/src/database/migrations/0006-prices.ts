import {type Kysely, sql} from 'kysely';

async function createPriceTable(database: Kysely<unknown>): Promise<void> {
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
    CREATE INDEX price_transactions_district ON price_transactions (deal_type, city, district, transacted_on);
  `.execute(database);
}

export {createPriceTable as up};
