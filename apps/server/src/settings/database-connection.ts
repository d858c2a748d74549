import type {PoolConfig} from 'pg';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1', '[::1]'];

/**
 * The only way to connect to PostgreSQL. For a host other than loopback or a Unix socket, the URL's `sslmode` is
 * replaced with `verify-full`. `sslrootcert`, `sslcert` and `sslkey` still apply.
 */
export function buildDatabaseConnectionConfig(databaseUrl: string): PoolConfig {
  const url = URL.parse(databaseUrl);
  if (url === null) {
    // The value is not quoted, because it contains the password.
    throw new Error('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE');
  }
  if (!isLocalHost(getEffectiveHost(url))) {
    url.searchParams.set('sslmode', 'verify-full');
  }
  return {connectionString: url.href};
}

/** Follows the precedence of pg: the last `host` parameter, the URL's host, PGHOST, then localhost. */
function getEffectiveHost(url: URL): string {
  return (
    url.searchParams.getAll('host').at(-1) || decodeURIComponent(url.hostname) || process.env.PGHOST || 'localhost'
  );
}

function isLocalHost(host: string): boolean {
  return host.startsWith('/') || LOOPBACK_HOSTS.includes(host.toLowerCase());
}
