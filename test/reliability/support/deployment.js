import { createRequire } from 'node:module';
import path from 'node:path';

import { findFreePort } from '../../../dev/stack/ports.js';
import { getDataSourceOptions, openDataSource } from '../../../server/src/database/dataSource.js';
import { createServerResources } from '../../server/serverResources.js';
import { startTcpProxy } from '../../server/tcpProxy.js';
import { buildUnitCommand } from './deploymentPage.js';
import { createInstance } from './instance.js';
import { writeSettings } from './release.js';

const { scripts } = createRequire(import.meta.url)('../../../server/package.json');

/** Returns one instance for each documented way to start: the service unit, then `npm start`. */
async function createInstances(releaseDirectory, heapLimitMb) {
  const [unitPort, scriptPort] = await Promise.all([findFreePort(), findFreePort()]);
  const applyHeapLimit = (command) =>
    heapLimitMb
      ? command.replace('dist/main.js', `--max-old-space-size=${heapLimitMb} $&`)
      : command;
  return [
    { port: unitPort, command: applyHeapLimit(buildUnitCommand(unitPort)) },
    { port: scriptPort, command: applyHeapLimit(scripts.start) },
  ].map((options) => createInstance({ releaseDirectory, ...options }));
}

/**
 * Starts two instances together on an empty scratch database. Passes the function that releases
 * each resource to `addCleanup`. With `hasProxies`, PostgreSQL and SMTP are behind `databaseProxy`
 * and `smtpProxy`. `settings` replace variables of .env.
 */
export async function startDeployment({ releaseDirectory, addCleanup }, options = {}) {
  const { hasProxies, heapLimitMb, settings } = options;
  const { environment, database, smtpSink, close } = await createServerResources();
  addCleanup(close);

  async function startProxy(targetUrl) {
    const proxy = await startTcpProxy(targetUrl);
    addCleanup(proxy.stop);
    return proxy;
  }
  const databaseProxy = hasProxies ? await startProxy(database.url) : null;
  const smtpProxy = hasProxies ? await startProxy(smtpSink.url) : null;

  await writeSettings(releaseDirectory, {
    ...environment,
    DATABASE_URL: (databaseProxy ?? database).url,
    SMTP_URL: (smtpProxy ?? smtpSink).url,
    BACKUP_DIRECTORY: path.join(releaseDirectory, 'backups'),
    LOG_LEVEL: 'info',
    LOG_FORMAT: 'json',
    ...settings,
  });
  const instances = await createInstances(releaseDirectory, heapLimitMb);
  const startInstances = () => Promise.all(instances.map((instance) => instance.start()));
  const stopInstances = (signal) => Promise.all(instances.map((instance) => instance.stop(signal)));
  addCleanup(() => stopInstances('SIGKILL'));
  await startInstances();

  const dataSource = await openDataSource(getDataSourceOptions(database.url));
  addCleanup(() => dataSource.destroy());
  let requestCount = 0;

  return {
    releaseDirectory,
    databaseUrl: database.url,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    manager: dataSource.manager,
    databaseProxy,
    smtpProxy,
    waitForCode: smtpSink.waitForCode,
    instances,
    startInstances,
    stopInstances,
    listLogLines: () => instances.flatMap((instance) => instance.logLines),

    /** Returns each listening instance in turn, as a load balancer does. */
    selectInstance() {
      const candidates = instances.filter((instance) => instance.isListening);
      requestCount += 1;
      return candidates[requestCount % candidates.length] ?? instances[0];
    },
  };
}
