process.env.EXPO_PUBLIC_HUB_URL = 'https://hub.test.example';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  // The library's mock is a view without a size.
  KeyboardProvider: ({ children }: { children: unknown }) => children,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => values.set(key, value),
    deleteItemAsync: async (key: string) => values.delete(key),
  };
});

// Real SQLite in memory, behind the methods of expo-sqlite that the app calls.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { Database } = jest.requireActual('node-sqlite3-wasm');
    const database = new Database();
    return {
      execAsync: async (sql: string) => database.exec(sql),
      async prepareAsync(sql: string) {
        const statement = database.prepare(sql);
        return {
          async executeAsync(parameters: unknown[]) {
            const rows = statement.all(parameters);
            return { getAllAsync: async () => rows };
          },
          finalizeAsync: async () => statement.finalize(),
        };
      },
    };
  },
}));

// FlashList renders no rows without a measured size. Its own jestSetup refers to an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({
    x: 0,
    y: 0,
    ...jest.requireActual('react-native').Dimensions.get('window'),
  });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ ...measureWindow(), height: 100 }),
  };
});
