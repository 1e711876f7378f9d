import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const MAX_HTML_LENGTH = 200;

/** Runs axe on the page, and returns one line for each element with a serious violation. */
export async function findSeriousViolations(page: Page) {
  // Legacy mode skips cross-origin frames, of which the app has none, and so opens no second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact!))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => {
        const element = html.replaceAll(/ (class|style)="[^"]*"/g, '').slice(0, MAX_HTML_LENGTH);
        return `${id}: ${element} ${failureSummary}`;
      }),
    );
}
