jest.mock("expo-web-browser", () => ({
  openAuthSessionAsync: jest.fn(),
  maybeCompleteAuthSession: () => ({ type: "failed" }),
}));

// The real function reads the scheme from the build's manifest, which Jest does not have.
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  makeRedirectUri: ({ path }) => `moonthread://${path}`,
}));

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));
