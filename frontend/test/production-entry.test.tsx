import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { File, Paths } from 'expo-file-system';
import { ScrollView } from 'react-native';
import { startInMemoryHub } from '../../test/support/in-memory-hub';
import { buildScenarioData } from '../../test/support/scenario-data';
import { WeekGrid } from '../app/dispatch/planner/WeekGrid';
import { HomeScreen } from '../app/home/HomeScreen';
import { STACK_SCREENS, TAB_SCREENS } from '../app/navigation/route-registry';
import { selectTabsForRoles } from '../app/navigation/tab-selection';
import '../index';
import { nativeScreenAdapters } from '../src/device/native/screen-adapters';
import { nativeServiceAdapters } from '../src/device/native/service-adapters';
import { listLayoutFaults, setWindowSize, signIn, waitUntilRendered } from './app-driver';
import { storeOrderFixtures } from './order-fixtures';
import { loadLayoutEngine } from './yoga-layout';

let mockHub: Awaited<ReturnType<typeof startInMemoryHub>>;
let fixtures: ReturnType<typeof storeOrderFixtures>;

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

// Jest has no XMLHttpRequest, so requests reach the in-memory hub through Node.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios/dist/node/axios.cjs');
  const sendOverHttp = axios.getAdapter('http');
  const sendToHub = (request: object) => sendOverHttp({ ...request, baseURL: mockHub.url, proxy: false });
  return Object.assign(axios, { getAdapter: () => sendToHub });
});

configure({ asyncUtilTimeout: 30_000 });

const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;
const data = buildScenarioData();
const openDatabase = jest.spyOn(nativeServiceAdapters, 'openDatabase');
// React logs each error that a screen's crash boundary catches.
const logError = jest.spyOn(console, 'error');
const logWarning = jest.spyOn(console, 'warn');

/** The parameters of each stack screen that a user opens. */
function getStackRoutes() {
  const { inProgress, harvested, assigned, loading, load, pilePhoto } = fixtures;
  return {
    client: {
      NewOrder: {},
      FellingOrderForm: inProgress,
      Sharing: harvested,
      ImportDocument: {},
      FailedItems: {},
    },
    forester: {
      OrderDetail: inProgress,
      DailyFeedback: inProgress,
      HarvestReport: inProgress,
      PhotoGallery: harvested,
      PhotoViewer: pilePhoto,
      RouteEditor: { ...inProgress, locationId: data.locations.site.id },
    },
    dispatcher: {
      OrderDetail: harvested,
      Document: { ...harvested, documentId: 'report' },
      TransportRequest: { sourceOrderId: harvested.orderId },
      SplitOrder: assigned,
      ReassignTransport: assigned,
    },
    driverA: { OrderDetail: loading, OrderMap: loading, DeliveryNote: load },
  };
}

async function startAppAs(userName: keyof typeof data.users) {
  render(<RootComponent />);
  await signIn(data.users[userName]);
  return screen.UNSAFE_getByType(HomeScreen).props.navigation;
}

async function expectNoFaults(screenName: string) {
  await waitUntilRendered();
  const faults = [...logError.mock.calls, ...logWarning.mock.calls, ...listLayoutFaults()];
  expect({ screenName, faults }).toEqual({ screenName, faults: [] });
}

async function pressControl(label: string) {
  const [control] = await screen.findAllByLabelText(label);
  fireEvent.press(control);
  await waitUntilRendered();
}

beforeAll(async () => {
  // The sync service updates the screens at any time, so React must not expect every update inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  mockHub = await startInMemoryHub(data);
  fixtures = storeOrderFixtures(mockHub.state);
  await loadLayoutEngine();
});
afterEach(() => {
  jest.clearAllMocks();
  mockHub.switches.isOffline = false;
});
afterAll(() => mockHub.stop());

test('the users of these tests open every stack screen', () => {
  const openedNames = Object.values(getStackRoutes()).flatMap(Object.keys);

  expect(new Set(openedNames)).toEqual(new Set(STACK_SCREENS.map(({ name }) => name)));
});

test.each(['phone', 'landscape'] as const)('the app starts on the sign-in screen (%s)', async (sizeName) => {
  setWindowSize(sizeName);
  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await expectNoFaults('SignIn');
});

test.each([
  ['client', 'phone'],
  ['forester', 'portrait'],
  ['dispatcher', 'landscape'],
  ['driverA', 'phone'],
] as const)('every screen of %s renders (%s)', async (userName, sizeName) => {
  setWindowSize(sizeName);
  const navigation = await startAppAs(userName);

  for (const { name } of selectTabsForRoles(TAB_SCREENS, data.users[userName].roles)) {
    act(() => navigation.navigate(name));
    await expectNoFaults(name);
  }
  for (const [name, params] of Object.entries(getStackRoutes()[userName])) {
    act(() => navigation.getParent().reset({ routes: [{ name, params }] }));
    await expectNoFaults(name);
  }
});

test('a date picker opens above a sheet', async () => {
  setWindowSize('portrait');
  await startAppAs('driverB');

  await pressControl('Orders');
  await pressControl('Filters');
  await pressControl('From: Any date');

  await expectNoFaults('DatePicker');
});

test('the planner keeps lanes attached outside its viewport, so that a drag survives scrolling', async () => {
  setWindowSize('landscape');
  await startAppAs('dispatcher');

  await pressControl('Planner');

  const laneList = screen.UNSAFE_getByType(WeekGrid).findByType(ScrollView);
  expect(laneList.props.removeClippedSubviews).toBe(false);
});

test('a dialog opens from a tab under More', async () => {
  setWindowSize('phone');
  await startAppAs('partner');

  await pressControl('More');
  await pressControl('Settings');
  await pressControl('Sign out');

  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  await expectNoFaults('Dialog');
});

test('a photo from before the app was killed is queued and shown in its gallery', async () => {
  await startAppAs('forester');
  screen.unmount();
  mockHub.switches.isOffline = true;
  const photo = new File(Paths.cache, 'recovered.jpg');
  photo.write('jpeg');
  jest
    .spyOn(nativeScreenAdapters, 'recoverInterruptedCapture')
    .mockResolvedValueOnce({ ...fixtures.inProgress, temporaryUri: photo.uri });
  openDatabase.mockReturnValueOnce(openDatabase.mock.results[0].value);

  render(<RootComponent />);

  expect(await screen.findByTestId('photo-tile')).toHaveAccessibleName(/Pending/);
});

test('a database that cannot be opened is reported with its error', async () => {
  openDatabase.mockRejectedValueOnce(new Error('disk is full'));

  render(<RootComponent />);

  expect(await screen.findByText('For support: disk is full')).toBeOnTheScreen();
});
