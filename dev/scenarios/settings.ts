import type { Scenario } from '../screenshots/scenario';
import { chainSteps, fillInput, pressButtons } from './steps';

const PICKERS = ['ocrScript', 'scanQuality', 'paperSize', 'appearance', 'language'] as const;

const scenarios: Scenario[] = [
  { name: 'settings-list', isMain: true },
  { name: 'settings-large-text', fontScale: 2, settings: { autoClearAfterTransfer: true } },
  ...PICKERS.map((picker) => ({
    name: `settings-picker-${picker}`,
    runSteps: pressButtons((t) => [t(`settings.${picker}.title`)]),
  })),
  {
    name: 'settings-port-invalid',
    runSteps: chainSteps(
      pressButtons((t) => [t('settings.port.title')]),
      fillInput('textbox', '80'),
      pressButtons((t) => [t('common.save')]),
    ),
  },
  { name: 'settings-no-mail-app', runSteps: pressButtons((t) => [t('settings.report.title')]) },
  { name: 'settings-about', route: '/about' },
  { name: 'settings-licences', route: '/licences' },
  {
    name: 'settings-licence-text',
    route: '/licences',
    runSteps: pressButtons(() => ['@babel/runtime']),
  },
];

export const SETTINGS_SCENARIOS: Scenario[] = scenarios.map((scenario) => ({
  route: '/settings',
  ...scenario,
}));
