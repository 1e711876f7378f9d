import type { Locator } from '@playwright/test';

/** A virtualized list reuses its elements, so their DOM order is not their order on screen. */
export function listTextsTopToBottom(rows: Locator) {
  return rows.evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((element) => element.textContent),
  );
}
