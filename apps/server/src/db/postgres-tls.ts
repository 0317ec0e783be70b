import pg from 'pg';
import { isLoopback } from '../loopback';

/**
 * A database on another host gets TLS, with its certificate and name checked. An `sslmode` in the URL takes
 * the place of this, and is the only way to turn it off.
 */
export function connectionSettings(connectionString: string): pg.ClientConfig {
  // The driver also takes the host from the URL's query and from PGHOST, so it is asked. Nothing connects yet.
  const { host } = new pg.Client({ connectionString });
  const isLocal = host.startsWith('/') || isLoopback(host);
  return { connectionString, ...(!isLocal && { ssl: { rejectUnauthorized: true } }) };
}
