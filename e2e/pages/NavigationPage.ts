import type { Locator, Page } from '@playwright/test';

export class NavigationPage {
  readonly banner: Locator;
  readonly recenterChip: Locator;
  readonly arrivedHeading: Locator;
  readonly backToMapButton: Locator;

  constructor(page: Page) {
    // The banner's label is its instruction, so it has no fixed name.
    this.banner = page.getByTestId('guidance-banner');
    this.recenterChip = page.getByRole('button', { name: 'Recenter' });
    this.arrivedHeading = page.getByRole('heading', { name: 'Arrived' });
    this.backToMapButton = page.getByRole('button', { name: 'Back to Map' });
  }
}
