import type { Locator, Page } from '@playwright/test';

export class RouteDetailsPage {
  readonly snapshot: Locator;
  readonly pdfButton: Locator;
  readonly photosButton: Locator;

  constructor(private readonly page: Page) {
    this.snapshot = page.getByRole('img', { name: 'Map of the route' });
    this.pdfButton = page.getByRole('button', { name: 'PDF' });
    this.photosButton = page.getByRole('button', { name: 'Photos' });
  }

  /** Resolves when the route has reached the storage. */
  async saveRoute(): Promise<void> {
    await this.page.getByRole('button', { name: 'Save Route' }).click();
    await this.page.getByRole('button', { name: 'Saved', exact: true }).waitFor();
  }
}
