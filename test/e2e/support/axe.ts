import { readFileSync } from 'node:fs';
import { expect, type BrowserContext, type Page } from '@playwright/test';

const AXE_SOURCE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')));

/** Unlike an evaluated script, an init script stays compiled from one document to the next. */
export function addAxeLoader(context: BrowserContext) {
  return context.addInitScript(`window.loadAxe = () => { ${AXE_SOURCE}\n return window.axe; };`);
}

export async function expectNoAxeViolations(page: Page) {
  const violations = await page.evaluate(async () => {
    const axe = window.axe ?? window.loadAxe();
    // The only frame is the browser's own PDF viewer.
    const results = await axe.run({ resultTypes: ['violations'], iframes: false });
    return results.violations;
  });
  expect(
    violations.map(({ id, nodes }) => ({
      id,
      nodes: nodes.map(({ html, failureSummary }) => `${html.slice(0, 200)} ${failureSummary}`),
    })),
  ).toEqual([]);
}
