import { getLocalDay } from '@/domain/days';

import { EGG } from '../support/foods';
import { createChanges, createWeighIn } from '../support/healthRecords';
import {
  createRouteRecords,
  GUEST_ROUTE_NAMES,
  PREMIUM_ROUTE_NAMES,
} from '../support/routeSamples';
import { signInAsFreeUser, signInAsPremiumUser } from './support/accounts';
import { waitForSync } from './support/accountScreens';
import { expectNoViolations } from './support/axe';
import { expect, seedRecords, test } from './support/fixtures';
import { openRoute } from './support/routes';

const ALL_ROUTES_TIMEOUT_MS = 600_000;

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

  test(`axe passes the ownership question, ${appearance} @a11y`, async ({ openDevice }) => {
    const page = await openDevice({ settings: { appearance }, startPath: '/settings' });
    await seedRecords(page, createChanges({ weightEntries: [createWeighIn()] }));
    await signInAsFreeUser(page);
    await waitForSync(page);
    await signInAsFreeUser(page);
    await expect(page.getByText('Is this diary yours?')).toBeVisible();
    await expectNoViolations(page, 'OwnershipConflict');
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
