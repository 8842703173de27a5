import { Pool } from 'pg';
import { createInstallation, startReleaseServer } from './release-server';
import { startDatabaseProxy, startMailProxy } from './tcp-proxy';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/**
 * Starts two release processes at once on an empty database. Each reaches it through a proxy of
 * its own, and both share a proxy to the mail server.
 */
export async function startCluster() {
  const installation = await createInstallation();
  const { DATABASE_URL, SMTP_URL } = installation.settings;
  const pool = new Pool({ connectionString: DATABASE_URL });
  await pool.query('DROP SCHEMA public, drizzle, graphile_worker CASCADE; CREATE SCHEMA public');

  const mailProxy = await startMailProxy(SMTP_URL);
  const databaseProxies = [
    await startDatabaseProxy(DATABASE_URL),
    await startDatabaseProxy(DATABASE_URL),
  ];

  function startServer(index: number) {
    return startReleaseServer(installation, {
      DATABASE_URL: databaseProxies[index].url,
      SMTP_URL: mailProxy.url,
    });
  }
  const servers = await Promise.all([startServer(0), startServer(1)]);

  return {
    installation,
    pool,
    servers,
    mailProxy,
    databaseProxies,
    /** Starts a process in place of one that was killed. */
    replaceServer: async (index: number) => {
      servers[index] = await startServer(index);
    },
    stop: async () => {
      await Promise.all([pool.end(), ...servers.map((server) => server.stop())]);
      for (const proxy of [mailProxy, ...databaseProxies]) proxy.close();
      await installation.remove();
    },
  };
}
