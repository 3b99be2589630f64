import { isSent } from '../../src/model/document';
import { expectConsistentStorage } from '../support/storageAssertions';
import { restartTestApp, type TestApp } from '../support/testApp';
import { FAULTS, injectFault } from './injectFault';
import { MUTATIONS, startSeededApp } from './mutations';

/** What the user can see, without ids, paths and times. */
function describeState(app: TestApp) {
  return {
    settings: app.settingsStore.getState().settings,
    documents: app.getDocuments().map((document) => ({
      title: document.title,
      isSent: isSent(document),
      pages: document.pages.map((page) => [page.text, page.rotationDegrees, page.ocrScript]),
    })),
  };
}

let seededApp: TestApp;
let faultPointCount = 0;

/** Runs `mutation` with one fault, and reopens the storage as the fault left it. */
async function runWithFault(mutation, fault, faultIndex) {
  const app = await restartTestApp(seededApp);
  const { terminated, getOperationCount } = injectFault(app.adapters, fault, faultIndex);

  const finished = mutation.run(app, app.batchStore.getState()).then(app.waitUntilIdle, () => {});
  await Promise.race([finished, terminated]);

  const reopenedApp = await restartTestApp(app);
  if (mutation.grouping)
    await reopenedApp.captureStore.getState().chooseGrouping(mutation.grouping);
  await reopenedApp.waitUntilIdle();

  const { launchCamera, launchScanner, launchPhotoPicker } = app.adapters.photoSources;
  const wasPhotographed = [launchCamera, launchScanner, launchPhotoPicker].some(
    ({ mock }) => mock.calls.length > 0,
  );
  const wasShown = JSON.stringify(describeState(app)) !== JSON.stringify(describeState(seededApp));
  return {
    reopenedApp,
    wasAcknowledged: wasPhotographed || wasShown,
    operationCount: getOperationCount(),
  };
}

beforeAll(async () => {
  seededApp = await startSeededApp();
});

afterAll(() => {
  process.stderr.write(
    `Fault injection: ${faultPointCount} fault points in ${MUTATIONS.length} mutations\n`,
  );
});

describe.each(MUTATIONS)('$name', (mutation) => {
  test.each(FAULTS)('is atomic and durable under %s at each operation', async (fault) => {
    const stateBefore = describeState(seededApp);
    const faultlessRun = await runWithFault(mutation, fault, Infinity);
    const stateAfter = describeState(faultlessRun.reopenedApp);
    expect(stateAfter).not.toEqual(stateBefore);
    const statesAfter = [stateAfter];
    const recovery = MUTATIONS.find(({ name }) => name === mutation.recoveredAs);
    if (recovery) {
      statesAfter.push(describeState((await runWithFault(recovery, fault, Infinity)).reopenedApp));
    }

    for (let faultIndex = 0; faultIndex < faultlessRun.operationCount; faultIndex++) {
      const { reopenedApp, wasAcknowledged } = await runWithFault(mutation, fault, faultIndex);

      const expectedStates = wasAcknowledged ? statesAfter : [stateBefore, ...statesAfter];
      expect(expectedStates).toContainEqual(describeState(reopenedApp));
      await expectConsistentStorage(reopenedApp);
      faultPointCount++;
    }
  });
});
