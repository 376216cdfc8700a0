import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { startInMemoryHub } from '../../test/support/in-memory-hub';
import { buildScenarioData, SCENARIO_PASSWORD } from '../../test/support/scenario-data';
import '../index';

let mockHub: Awaited<ReturnType<typeof startInMemoryHub>>;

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
const user = Object.assign(data.users.client, { roles: ['client', 'forester', 'dispatcher'] });

async function signIn() {
  fireEvent.changeText(await screen.findByTestId('sign-in-email'), user.email);
  fireEvent.changeText(screen.getByTestId('sign-in-password'), SCENARIO_PASSWORD);
  fireEvent.press(screen.getByTestId('sign-in-submit'));
  await screen.findAllByTestId('sync-badge-synced');
}

beforeAll(async () => {
  // The sync service updates the screens at any time, so React must not expect every update inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  mockHub = await startInMemoryHub(data);
});
afterAll(() => mockHub.stop());

test('the production entry starts on the sign-in screen', async () => {
  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('every tab renders with native components', async () => {
  const logError = jest.spyOn(console, 'error');
  render(<RootComponent />);
  await signIn();

  for (const { props } of screen.getAllByRole('tab')) {
    fireEvent.press(screen.getByTestId(props.testID));
    expect(await screen.findByTestId(props.testID)).toBeSelected();
  }

  // React logs each error that a screen's crash boundary catches.
  expect(logError).not.toHaveBeenCalled();
});
