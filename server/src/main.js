import { Logger } from '@nestjs/common';

import { createApplication } from './application.js';
import { parseServerConfig } from './config/config.js';
import { formatError } from './logging/logger.js';

const logger = new Logger('Server');

/** Replaces Node's own report, which prints every property of `error`, such as a query's values. */
function exitWithError(error) {
  logger.fatal(formatError(error));
  process.exit(1);
}

async function main() {
  const config = parseServerConfig(process.env);
  const application = await createApplication(config);
  process.on('uncaughtException', exitWithError);
  application.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await application.init();
  await application.listen(config.PORT, config.HOST).catch((error) => {
    throw new Error(`Cannot listen on HOST and PORT: ${error.message}`, { cause: error });
  });
  logger.log(`Listening on port ${config.PORT}`);
}

try {
  await main();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
