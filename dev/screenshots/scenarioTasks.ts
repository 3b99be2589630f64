import fs from 'node:fs/promises';

import type { Page } from 'playwright-core';

import { sumPdfBytes } from '../../src/model/document';
import { createTemporaryDirectory } from '../commands/runCommand';
import { startCompanion } from '../companion/startCompanion';
import { createNodeAdapters } from '../node/createNodeAdapters';
import { startHeadlessApp } from '../node/headlessApp';
import {
  COLOR_SCHEMES,
  type RenderContext,
  type RenderTask,
  runInPage,
  trackRequests,
} from './pageHelpers';
import { drawSystemBars, type Phone, SMALL_PHONE, STANDARD_PHONE } from './phones';
import { type Scenario, SCENARIO_TIME } from './scenario';
import { createScriptedDevice } from './scriptedDevice';
import { seedDocuments } from './seedDocuments';

const TRANSITION_DURATION_MS = 350;

interface ScenarioRun {
  name: string;
  scenario: Scenario;
  phone: Phone;
  exportDirectory: string;
}

async function prepareDevice({ documents = [], settings = {}, behavior, route = '/' }: Scenario) {
  const { dataDirectory: seedDirectory, records } = await seedDocuments(documents);
  const dataDirectory = createTemporaryDirectory();
  await fs.cp(seedDirectory, dataDirectory, { recursive: true });
  const adapters = createNodeAdapters(dataDirectory);
  const { settingsStore } = await startHeadlessApp(adapters);
  await settingsStore.getState().updateSettings(settings);
  return {
    ...createScriptedDevice(adapters, sumPdfBytes(records), behavior),
    route: route.replace(/\{(\d+)\}/g, (match, index) => records[Number(index)]?.id ?? match),
  };
}

/** Keeps snackbars and countdowns the same in both colour schemes, however slow the machine is. */
async function pauseClock(page: Page): Promise<void> {
  const time = await page.evaluate(() => Date.now());
  // `pauseAt` rejects a time that has passed, so the time is fixed for the duration of the call.
  await page.clock.setFixedTime(time);
  await page.clock.pauseAt(time);
  await page.clock.setSystemTime(time);
}

async function renderScenario(
  context: RenderContext,
  { name, scenario, phone, exportDirectory }: ScenarioRun,
): Promise<void> {
  const { adapters, controls, getHeldCallCount, route } = await prepareDevice(scenario);
  const { fontScale, hasRenderError } = scenario;
  const companion = await startCompanion({
    adapters,
    browserOptions: { fontScale, hasRenderError },
    app: { exportDirectory },
  });

  await runInPage(context, phone, async (page) => {
    const waitUntilIdle = trackRequests(page, getHeldCallCount);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
    await page.clock.install({ time: SCENARIO_TIME });
    await page.goto(companion.origin + route);
    // A phone shows no focus ring.
    await page.addStyleTag({ content: ':focus-visible { outline: none }' });
    await waitUntilIdle();

    if (scenario.runSteps) {
      try {
        await scenario.runSteps({ page, t: context.i18n.t, device: controls, waitUntilIdle });
      } catch (error) {
        await context.saveImage(`${name}.failed`, await page.screenshot());
        throw error;
      }
      // Ends the hover state of the last control that was clicked.
      await page.mouse.move(0, 0);
      await waitUntilIdle();
    }

    await pauseClock(page);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.clock.runFor(TRANSITION_DURATION_MS);
      await waitUntilIdle();
      const screenshot = await page.screenshot({ animations: 'disabled' });
      await context.saveImage(`${name}.${colorScheme}`, await drawSystemBars(screenshot, phone));
    }
  }).finally(companion.close);
}

export function listScenarioTasks(scenario: Scenario, exportDirectory: string): RenderTask[] {
  const createTask = (name: string, phone: Phone): RenderTask => ({
    name,
    render: (context) => renderScenario(context, { name, scenario, phone, exportDirectory }),
  });
  const standardTask = createTask(scenario.name, STANDARD_PHONE);
  return scenario.isMain
    ? [standardTask, createTask(`${scenario.name}.small`, SMALL_PHONE)]
    : [standardTask];
}
