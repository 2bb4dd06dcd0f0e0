import AxeBuilder from '@axe-core/playwright';

import { expect } from './fixtures';

const FAILING_IMPACTS = ['serious', 'critical'];

export async function expectNoViolations(page, routeName) {
  // Legacy mode runs in the page itself instead of opening a blank one for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const failures = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(failures, `violations on ${routeName}`).toEqual([]);
}
