import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const MAX_HTML_LENGTH = 200;
const NO_OP_SCRIPT = 'undefined';

/** Runs axe on the page, and returns one line for each element with a serious violation. */
export async function findSeriousViolations(page: Page) {
  // AxeBuilder evaluates `axeSource` twice in each run, and the default source is 1.3 MB.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? NO_OP_SCRIPT : undefined;
  // Legacy mode skips cross-origin frames, of which the app has none, and so opens no second page.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    // The region rule is slow, and its violations are never serious.
    .options({ resultTypes: ['violations'], rules: { region: { enabled: false } } })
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
