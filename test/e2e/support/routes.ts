import { ROUTE_PATHS } from '../../support/routeSamples';
import { expect } from './fixtures';

/** Locates the topmost screen or sheet; those beneath it are inert. */
function getActiveRoute(page) {
  return page.locator(':is(main, [role="dialog"]):not([inert] *)');
}

/** Opens a route as the browser's Back button would, which is much faster than a page load. */
export async function openRoute(page, routeName) {
  const previousRoute = await getActiveRoute(page).elementHandle();
  await page.evaluate((path) => {
    history.pushState(null, '', `/${path}`);
    dispatchEvent(new PopStateEvent('popstate'));
  }, ROUTE_PATHS[routeName]);
  await page.waitForFunction(
    (element) => !element.isConnected || element.closest('[inert]'),
    previousRoute,
  );
  await expect(getActiveRoute(page)).toBeInViewport({ ratio: 0.99 });
  await expect(getActiveRoute(page).locator('[aria-busy="true"]')).toHaveCount(0);
}
