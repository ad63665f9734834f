// These libraries ship no mocks. expo-file-system does: an in-memory file system that jest-expo loads.
jest.mock("expo-audio", () => jest.requireActual("../fakeMedia/fakeAudio"));
jest.mock("expo-video", () => jest.requireActual("../fakeMedia/fakeVideo"));
jest.mock("expo-keep-awake", () => jest.requireActual("../fakeMedia/fakeKeepAwake"));
jest.mock("expo-image-manipulator", () => jest.requireActual("../fakeMedia/fakeImageManipulator"));

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPendingResultAsync: jest.fn(async () => null),
}));

jest.mock("expo-media-library", () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  Asset: { create: jest.fn(async () => ({})) },
}));

// jest-expo's mock of the native module lacks the Android function.
jest.mock("expo-haptics");
