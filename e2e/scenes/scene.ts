import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { PreviewData } from '../support/app';

export interface SceneContext {
  page: Page;
  t: TFunction;
  press(...buttonNames: string[]): Promise<void>;
  openTab(name: 'buttons' | 'settings'): Promise<void>;
}

/** One state of one screen, for the screenshots and the accessibility checks. */
export interface Scene {
  /** What is stored beforehand; the sample setup by default. */
  data?: PreviewData | ((page: Page) => Promise<PreviewData>);
  act?(context: SceneContext): Promise<unknown>;
  /** An element to scroll into view. */
  reveal?(page: Page): Locator;
}
