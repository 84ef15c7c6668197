import { Logger } from '@nestjs/common';

import { createApplication } from './application.js';
import { parseServerConfig } from './config/config.js';

async function main() {
  const config = parseServerConfig(process.env);
  const application = await createApplication(config);
  application.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await application.init();
  await application.listen(config.PORT, config.HOST).catch((error) => {
    throw new Error(`Cannot listen on HOST and PORT: ${error.message}`, { cause: error });
  });
  new Logger('Server').log(`Listening on port ${config.PORT}`);
}

try {
  await main();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
