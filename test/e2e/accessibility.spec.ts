import AxeBuilder from '@axe-core/playwright';

import { getLocalDay } from '@/domain/days';

import { EGG } from '../support/foods';
import {
  createRouteRecords,
  GUEST_ROUTE_NAMES,
  PREMIUM_ROUTE_NAMES,
} from '../support/routeSamples';
import { signInAsPremiumUser } from './support/accounts';
import { expect, seedRecords, test } from './support/fixtures';
import { openRoute } from './support/routes';

const ALL_ROUTES_TIMEOUT_MS = 600_000;
const FAILING_IMPACTS = ['serious', 'critical'];

async function expectNoViolations(page, routeName) {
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

async function auditRoutes(page, routeNames) {
  for (const routeName of routeNames) {
    await openRoute(page, routeName);
    await expectNoViolations(page, routeName);
  }
}

for (const appearance of ['dark', 'light']) {
  test(`axe passes a guest's routes, ${appearance} @a11y`, async ({ openDevice }) => {
    const page = await openDevice({ settings: { appearance, isOnboarded: false } });
    const skipButton = page.getByRole('button', { name: 'Skip' });
    await expect(skipButton).toBeVisible();
    await expectNoViolations(page, 'Onboarding');
    await skipButton.click();
    await expect(skipButton).toBeHidden();
    await auditRoutes(page, GUEST_ROUTE_NAMES);
  });

  test(`axe passes a Premium user's routes, ${appearance} @a11y`, async ({ openDevice }) => {
    test.setTimeout(ALL_ROUTES_TIMEOUT_MS);
    const page = await openDevice({ settings: { appearance }, startPath: '/more' });
    await signInAsPremiumUser(page);
    await seedRecords(page, createRouteRecords(getLocalDay(new Date())));
    await auditRoutes(page, PREMIUM_ROUTE_NAMES);

    await openRoute(page, 'RecipeBuilder');
    await page.getByRole('button', { name: EGG.name }).first().click();
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click({ trial: true });
    await expectNoViolations(page, 'LineEdit');
  });
}
