import "react-native-gesture-handler/jestSetup";
import "./nativeModules/account";
import "./nativeModules/chat";
import "./nativeModules/media";
import "./nativeModules/notifications";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

// Each mock below is the one that its library ships.
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (bytes) => jest.requireActual("node:crypto").randomFillSync(bytes),
  digestStringAsync: async (_algorithm, text, { encoding }) =>
    jest.requireActual("node:crypto").hash("sha256", text, encoding),
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const mockKeychain = new Map();
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void mockKeychain.delete(key)),
}));

jest.mock("expo-localization", () => ({ getCalendars: jest.fn(() => [{ timeZone: "UTC" }]) }));

// The test renderer has no layout, and a virtualized list draws no row until it knows its size.
jest.mock("@legendapp/list/react-native", () => ({
  LegendList: jest.requireActual("./UnvirtualizedList").UnvirtualizedList,
}));

// An animation frame would update components outside `act`.
jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

// Babel inlines this in the modules that it compiles; expo-router reads it at run time.
Object.assign(process.env, { EXPO_OS: process.env.EXPO_OS });

// React captures a stack for each element that it creates, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 5000 });
beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});
