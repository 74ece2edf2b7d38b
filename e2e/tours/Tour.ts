import type { Page } from '@playwright/test';
import type { Northstep } from '../support/Northstep';
import type { LaunchConditions } from '../support/Phone';

export interface TourContext {
  app: Northstep;
  page: Page;
  /** Takes the screenshot, or runs the accessibility audit, of the current state. */
  inspectState(stateName: string): Promise<void>;
}

/** A path through the app that stops at each screen state. The app is launched beforehand. */
export interface Tour {
  name: string;
  conditions?: LaunchConditions;
  run(context: TourContext): Promise<void>;
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}
