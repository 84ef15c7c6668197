const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Calls `runServices(services, signal)`, which adds each service that it starts to `services`, and
 * closes them all when it settles. `signal` aborts on Ctrl-C.
 */
export async function runStack(runServices) {
  const stopController = new AbortController();
  for (const signalName of STOP_SIGNALS) {
    process.on(signalName, () => stopController.abort());
  }
  const services = [];
  try {
    await runServices(services, stopController.signal);
  } catch (error) {
    // After a stop signal, the exit of a child process is the expected result.
    if (!stopController.signal.aborted) {
      console.error(error.message);
      process.exitCode = 1;
    }
  }
  await Promise.all(services.map((service) => service.close()));
}
