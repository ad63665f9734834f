import { api, type User } from "@moonthread/core/base";
import { act, renderRouter } from "expo-router/testing-library";

import { SessionProvider } from "@/components/shell/SessionProvider";
import { AppDependenciesContext, type AppDependencies } from "@/hooks/useAppDependencies";
import { saveSession } from "@/services/session/storedSession";

import { InMemoryServer } from "./InMemoryServer";
import { RecordingPushService } from "./RecordingPushService";
import { COUPLE, PAIRED_USER } from "./records";

interface RenderOptions {
  server?: InMemoryServer;
  /** Null starts signed out. */
  user?: User | null;
  dependencies?: Partial<AppDependencies>;
}

/** Advances the fake timers that `renderRouter` installs, and applies the resulting updates. */
export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the whole app at `path`, against the in-memory server. */
export async function renderApp(
  path: string,
  { server = new InMemoryServer(), user = PAIRED_USER, ...options }: RenderOptions = {},
) {
  if (user) await saveSession({ token: "test-token", user });
  if (user && !server.hasHandler(api.getMe)) server.setHandler(api.getMe, () => user);
  if (!server.hasHandler(api.getCouple)) server.setHandler(api.getCouple, () => COUPLE);

  const dependencies: AppDependencies = {
    network: server.network,
    pushService: new RecordingPushService(),
    ...options.dependencies,
  };
  const router = renderRouter("./src/app", {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppDependenciesContext value={dependencies}>
        <SessionProvider>{children}</SessionProvider>
      </AppDependenciesContext>
    ),
  });
  await advanceTime(10);
  await advanceTime(10);
  return { server, dependencies, getPathname: () => router.getPathname() };
}
