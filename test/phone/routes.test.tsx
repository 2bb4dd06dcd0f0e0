import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking, View } from 'react-native';

import { Spinner } from '@/components/Spinner';
import { SCREENS, SHEETS, TABS } from '@/navigation/routes';

import { PREMIUM_ACCOUNT } from '../support/accounts';
import {
  createRouteRecords,
  GUEST_ROUTE_NAMES,
  PREMIUM_ROUTE_NAMES,
  ROUTE_PATHS,
  UNLINKED_ROUTE_NAMES,
} from '../support/routeSamples';
import { registerNativeStyles } from './support/nativeStyles';
import { renderApp, TODAY } from './support/renderApp';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest.fn().mockReturnValue([{ granted: true }, jest.fn(), jest.fn()]),
}));

const ALL_ROUTES_TIMEOUT_MS = 600_000;
const EXIT_LABEL = /^(Back|Close)$/;

beforeEach(registerNativeStyles);

function waitForQueries() {
  return waitFor(() => {
    const spinners = screen.UNSAFE_queryAllByType(Spinner);
    expect(spinners.every((spinner) => isHiddenFromAccessibility(spinner))).toBe(true);
  });
}

/** Opens a route by deep link and closes it. A route that throws loses its title bar. */
async function visitRoute(routeName) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleUrl({ url: `lipidary://${ROUTE_PATHS[routeName]}` }));
  if (routeName in TABS) {
    await waitForQueries();
    expect(screen.getAllByRole('heading')[0]).toBeOnTheScreen();
    return;
  }
  await screen.findByLabelText(EXIT_LABEL);
  await waitForQueries();
  await act(async () => fireEvent.press(screen.getByLabelText(EXIT_LABEL)));
  expect(screen.queryAllByLabelText(EXIT_LABEL).length).toBe(0);
}

test('every route has a sample path, which the accessibility flows also use', () => {
  const sampledNames = [...Object.keys(ROUTE_PATHS), ...UNLINKED_ROUTE_NAMES];
  expect(sampledNames.sort()).toEqual(Object.keys({ ...TABS, ...SCREENS, ...SHEETS }).sort());
});

test.each([
  ['a guest', null, GUEST_ROUTE_NAMES],
  ['a Premium user', PREMIUM_ACCOUNT, PREMIUM_ROUTE_NAMES],
])(
  'the routes of %s render with native styles',
  async (_, account, routeNames) => {
    await renderApp('', { account, records: createRouteRecords(TODAY) });
    await screen.findByText('Breakfast');
    for (const routeName of routeNames) {
      await visitRoute(routeName).catch((cause) => {
        throw new Error(`Route ${routeName} did not render`, { cause });
      });
    }
  },
  ALL_ROUTES_TIMEOUT_MS,
);

test('border-hairline adds no width to the sides that have no border', () => {
  render(<View testID="row" className="border-t border-hairline" />);
  expect(screen.getByTestId('row').props.style).toEqual({ borderTopWidth: 1 });
});
