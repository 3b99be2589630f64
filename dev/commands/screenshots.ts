import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { Semaphore } from 'async-mutex';

import { createI18n } from '../../src/i18n/createI18n';
import { LANGUAGES } from '../../src/model/settings';
import { launchChromium } from '../node/launchChromium';
import { createNodeFileSystem } from '../node/nodeFileSystem';
import { SCENARIOS } from '../scenarios';
import type { RenderContext, RenderTask } from '../screenshots/pageHelpers';
import { listReceiverTasks } from '../screenshots/receiverTasks';
import { listScenarioTasks } from '../screenshots/scenarioTasks';
import {
  createTemporaryDirectory,
  getErrorMessage,
  resolvePathOption,
  runCommand,
} from './runCommand';
import { DEV_DIRECTORY, spawnExpo } from './spawnExpo';

const USAGE = 'Usage: npm run screenshots -- --output DIRECTORY [--only TEXT] [--language CODE]';

function parseOptions(): { outputDirectory: string; nameFilters: string[]; locale: string } {
  const { values } = parseArgs({
    options: {
      output: { type: 'string' },
      only: { type: 'string', multiple: true, default: [''] },
      language: { type: 'string', default: 'en' },
    },
  });
  const { output, only, language } = values;
  if (!output) throw new Error(USAGE);
  if (!LANGUAGES.some((code) => code === language)) {
    throw new RangeError(`--language must be one of ${LANGUAGES.join(', ')}, received ${language}`);
  }
  return {
    outputDirectory: resolvePathOption(output),
    nameFilters: only,
    locale: language === 'en' ? 'en-GB' : language,
  };
}

async function exportApp(exportDirectory: string): Promise<void> {
  const expo = spawnExpo([
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    exportDirectory,
  ]);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

/** Resolves with the names of the tasks that failed. */
async function runTasks(tasks: RenderTask[], context: RenderContext): Promise<string[]> {
  // A page spends much of its time waiting, so there are more pages than cores.
  const semaphore = new Semaphore(availableParallelism() + 2);
  const failedNames: string[] = [];
  async function runTask({ name, render }: RenderTask): Promise<void> {
    try {
      await render(context);
      console.log(`ok    ${name}`);
    } catch (error) {
      failedNames.push(name);
      console.error(`FAIL  ${name}\n${getErrorMessage(error)}`);
    }
  }
  await Promise.all(tasks.map((task) => semaphore.runExclusive(() => runTask(task))));
  return failedNames;
}

runCommand(async () => {
  // The receiver page formats its dates in this process.
  process.env.TZ = 'UTC';
  const { outputDirectory, nameFilters, locale } = parseOptions();
  const exportDirectory = createTemporaryDirectory();
  const tasks = [
    ...SCENARIOS.flatMap((scenario) => listScenarioTasks(scenario, exportDirectory)),
    ...listReceiverTasks(),
  ].filter(({ name }) => nameFilters.some((text) => name.includes(text)));
  if (tasks.length === 0) throw new Error(`--only ${nameFilters.join(', ')} matches no scenario`);

  console.log('Exporting the dev entry…');
  await exportApp(exportDirectory);
  const browser = await launchChromium({
    env: { ...process.env, FONTCONFIG_FILE: path.join(DEV_DIRECTORY, 'screenshots/fonts.conf') },
    args: ['--font-render-hinting=none'],
  });
  const outputFiles = createNodeFileSystem(outputDirectory);
  const failedNames = await runTasks(tasks, {
    browser,
    i18n: createI18n(locale),
    saveImage: (name, png) => outputFiles.writeFile(`${name}.png`, png),
  });
  await browser.close();

  console.log(
    `Rendered ${tasks.length - failedNames.length} of ${tasks.length} into ${outputDirectory}`,
  );
  if (failedNames.length > 0) throw new Error(`Failed: ${failedNames.join(', ')}`);
});
