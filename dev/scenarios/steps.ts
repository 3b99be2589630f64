import type { TFunction } from 'i18next';

import type { StepContext } from '../screenshots/scenario';

export type Step = (context: StepContext) => Promise<unknown>;

/** A step that presses the buttons in turn. Of several with one label, it takes the topmost. */
export function pressButtons(getLabels: (t: TFunction) => string[]): Step {
  return async ({ page, t, waitUntilIdle }) => {
    for (const name of getLabels(t)) {
      await page.getByRole('button', { name, exact: true }).last().click();
      await waitUntilIdle();
    }
  };
}

export function chainSteps(...steps: Step[]): Step {
  return async (context) => {
    for (const runStep of steps) await runStep(context);
  };
}

export function fillInput(role: 'textbox' | 'searchbox', text: string): Step {
  return ({ page }) => page.getByRole(role).fill(text);
}
