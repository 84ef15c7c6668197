/**
 * Lets the next call of `service[methodName]` do its work, but withholds its result. Resolves at
 * that point to `resume()`, which releases the result. A call that is never resumed simulates a
 * process that was killed there.
 */
export function suspendNextCall(service, methodName) {
  const originalMethod = service[methodName];
  return new Promise((onSuspended) => {
    service[methodName] = async (...parameters) => {
      service[methodName] = originalMethod;
      const result = await originalMethod(...parameters);
      await new Promise((resume) => onSuspended(resume));
      return result;
    };
  });
}
