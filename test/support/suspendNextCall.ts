function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/**
 * Makes the next call of `target[method]` wait. `started` resolves when it has been called, and
 * `release` lets it continue.
 */
export function suspendNextCall(target, method) {
  const originalMethod = target[method].getMockImplementation?.() ?? target[method];
  const started = createDeferred();
  const released = createDeferred();
  jest.spyOn(target, method).mockImplementationOnce(async (...parameters) => {
    started.resolve();
    await released.promise;
    return originalMethod(...parameters);
  });
  return { started: started.promise, release: released.resolve };
}
