const configuredUrl: string | undefined = process.env.EXPO_PUBLIC_SERVER_URL;

// Release builds on both platforms block plain HTTP.
if (!configuredUrl?.startsWith("https://")) {
  throw new Error("EXPO_PUBLIC_SERVER_URL must be set to the server's https URL when the app is built.");
}

export const serverUrl: string = new URL(configuredUrl).origin;
