import type { Locator, Page } from '@playwright/test';

export type ModeLabel = 'Walk' | 'Bike' | 'Car';

export class RouteOptionsPage {
  constructor(private readonly page: Page) {}

  getRouteCards(mode: ModeLabel): Locator {
    return this.page
      .getByRole('radiogroup', { name: 'Routes' })
      .getByRole('radio', { name: new RegExp(`${mode}$`) });
  }

  getModeButton(mode: ModeLabel): Locator {
    return this.page
      .getByRole('radiogroup', { name: 'Travel mode' })
      .getByRole('radio', { name: mode });
  }

  /** Resolves when the mode's routes are listed. */
  async selectMode(mode: ModeLabel): Promise<void> {
    await this.getModeButton(mode).click();
    await this.getRouteCards(mode).first().waitFor();
  }

  async getFastestDurationMin(mode: ModeLabel): Promise<number> {
    const text = await this.getRouteCards(mode).first().innerText();
    return Number(/^(\d+) min/.exec(text)?.[1]);
  }

  startNavigation(): Promise<void> {
    return this.page.getByRole('button', { name: 'Start', exact: true }).click();
  }

  openDetails(): Promise<void> {
    return this.page.getByRole('button', { name: 'Route Details' }).click();
  }
}
