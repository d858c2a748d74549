export const DEFAULT_PORT = 3000;

/** For development and the price import. The production server requires DATABASE_URL. */
export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/viewing_notes';
