import type { FrameLocator, Locator, Page } from '@playwright/test';

/** The Map tab with its sheets, and the Search screen. */
export class BrowsePage {
  readonly searchBar: Locator;
  /** The rows of a result list. Each label ends with the distance. */
  readonly placeRows: Locator;

  constructor(private readonly page: Page | FrameLocator) {
    this.searchBar = page.getByRole('button', { name: /Search$/ });
    this.placeRows = page.getByRole('button', { name: /, [\d.]+ k?m$/ });
  }

  selectCategory(label: string): Promise<void> {
    return this.page.getByRole('radio', { name: label }).click();
  }

  async openPlace(query: string, placeName: string): Promise<void> {
    await this.searchBar.click();
    await this.page.getByRole('searchbox').fill(query);
    await this.placeRows.filter({ hasText: placeName }).first().click();
    await this.page.getByRole('heading', { name: placeName }).waitFor();
  }

  requestDirections(): Promise<void> {
    return this.page.getByRole('button', { name: 'Directions' }).click();
  }
}
