import type { FakeAdapters } from '../fakes/fakeAdapters';

/**
 * - termination: the process ends before the operation.
 * - terminationDuringWrite: it ends after half of the operation's bytes are written.
 * - truncatedWrite: the operation writes half of its bytes and rejects. Later ones succeed.
 * - fullDisk: this and every later write rejects.
 */
export const FAULTS = [
  'termination',
  'terminationDuringWrite',
  'truncatedWrite',
  'fullDisk',
] as const;

export type Fault = (typeof FAULTS)[number];

interface Operation {
  run: () => Promise<unknown>;
  /** Present for the operations that write file content. */
  runPartially?: () => Promise<unknown>;
  needsSpace: boolean;
}

const takeFirstHalf = (content) => content.slice(0, Math.floor(content.length / 2));

/** Applies `fault` at the storage operation with the index `faultIndex`. */
export function injectFault(
  { fileSystem, keyValueStorage }: FakeAdapters,
  fault: Fault,
  faultIndex: number,
) {
  let operationCount = 0;
  let reportTermination = () => {};
  const terminated = new Promise<void>((resolve) => (reportTermination = resolve));

  async function interceptOperation({ run, runPartially, needsSpace }: Operation) {
    const index = operationCount++;
    if (index < faultIndex) return run();
    if (index === faultIndex && fault.endsWith('Write')) await runPartially?.();
    if (fault.startsWith('termination')) {
      reportTermination();
      return new Promise(() => {});
    }
    if (fault === 'fullDisk' ? needsSpace : index === faultIndex) {
      throw new Error(`ENOSPC: injected at operation ${index}`);
    }
    return run();
  }

  function interceptMethod(target, method: string, needsSpace: boolean) {
    const originalMethod = target[method];
    target[method] = (...parameters) =>
      interceptOperation({ run: () => originalMethod(...parameters), needsSpace });
  }

  function interceptWrite(write, content) {
    return interceptOperation({
      run: () => write(content),
      runPartially: () => write(takeFirstHalf(content)),
      needsSpace: true,
    });
  }

  const { writeFile, openWriter } = fileSystem;
  fileSystem.writeFile = (path, content) =>
    interceptWrite((part) => writeFile(path, part), content);
  fileSystem.openWriter = async (path) => {
    const writer = await openWriter(path);
    return { ...writer, write: (bytes) => interceptWrite(writer.write, bytes) };
  };
  interceptMethod(fileSystem, 'openWriter', true);
  interceptMethod(fileSystem, 'importFile', true);
  interceptMethod(fileSystem, 'deletePath', false);
  interceptMethod(fileSystem, 'deleteTemporaryFiles', false);
  interceptMethod(keyValueStorage, 'writeValue', true);
  interceptMethod(keyValueStorage, 'deleteValues', false);

  return { terminated, getOperationCount: () => operationCount };
}
