import pg from 'pg';

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
// pg and pg-pool give these errors no code.
const CONNECTION_MESSAGE_PATTERN = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether PostgreSQL was unreachable, restarting or overloaded, so that a later attempt can succeed. */
export function isTransientDatabaseError(error: NodeJS.ErrnoException): boolean {
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  return NETWORK_ERROR_CODES.includes(error.code ?? '') || CONNECTION_MESSAGE_PATTERN.test(error.message);
}
