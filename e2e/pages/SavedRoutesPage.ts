import type { Locator, Page } from '@playwright/test';
import { getCenterPx } from './MapView';

const SWIPE_DISTANCE_PX = 140;

export class SavedRoutesPage {
  readonly emptyHint: Locator;
  readonly routeCards: Locator;

  constructor(private readonly page: Page) {
    this.emptyHint = page.getByText('Save a route from its details page.');
    this.routeCards = page.getByRole('button', { name: /, (Walk|Bike|Car), / });
  }

  open(): Promise<void> {
    return this.page.getByRole('tab', { name: 'Saved' }).click();
  }

  async swipeLeft(card: Locator): Promise<void> {
    await card.hover();
    const { x, y } = await getCenterPx(card);
    await this.page.mouse.down();
    await this.page.mouse.move(x - SWIPE_DISTANCE_PX, y, { steps: 10 });
    await this.page.mouse.up();
  }

  /** Swipes the card, presses the revealed button and confirms. */
  async deleteBySwipe(card: Locator): Promise<void> {
    await this.swipeLeft(card);
    await this.page.getByRole('button', { name: /^Delete / }).click();
    await this.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  }
}
