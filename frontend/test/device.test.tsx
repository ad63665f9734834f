import * as NetInfo from "@react-native-community/netinfo";
import { act, render, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { preventAutoHideAsync } from "expo-splash-screen";
import { AppState, Modal, Platform } from "react-native";

import { ModalLayer } from "@/components/ui/ModalLayer";
import { reducedMotion } from "@/components/ui/motion/animation";
import { connectDeviceState } from "@/services/deviceState";
import { SessionManager } from "@/services/session/SessionManager";
import { startApp } from "@/startApp";
import { playTapHaptic } from "@/utils/haptics";

import { createChatServer } from "./support/chatServer";
import type { InMemoryServer } from "./support/InMemoryServer";
import { RecordingPushService } from "./support/RecordingPushService";
import { PAIRED_USER } from "./support/records";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn() }));

beforeEach(() => jest.useFakeTimers());

// Jest, like Metro, evaluates a named import on first use.
describe("before the first render", () => {
  beforeAll(() => startApp(undefined, undefined));

  test("the splash screen's automatic hiding is disabled", () => {
    expect(preventAutoHideAsync).toHaveBeenCalled();
  });

  test("the reduce-motion setting has been read", () => {
    expect(reducedMotion.getValue()).toBe(true);
  });
});

describe("connectivity", () => {
  const WIFI = { type: "wifi", isConnected: true };
  let server: InMemoryServer;
  let sessionManager: SessionManager;

  const emitNetworkState = (state) => jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);
  const emitAppState = (state) => jest.mocked(AppState.addEventListener).mock.lastCall[1](state);

  beforeEach(async () => {
    connectDeviceState();
    emitNetworkState(WIFI);
    server = createChatServer();
    sessionManager = new SessionManager({ network: server.network, pushService: new RecordingPushService() });
    await sessionManager.startSession({ token: "test-token", user: PAIRED_USER });
    await jest.advanceTimersByTimeAsync(0);
  });
  afterEach(() => sessionManager.dispose());

  test("a switch from Wi-Fi to cellular replaces the socket without waiting for a timeout", () => {
    emitNetworkState({ type: "cellular", isConnected: true });
    expect(server.sockets).toHaveLength(2);
  });

  test("a repeated report of the same network keeps the socket", () => {
    emitNetworkState(WIFI);
    expect(server.sockets).toHaveLength(1);
  });

  test("a network that returned while the app was suspended is used on the next foreground", () => {
    emitNetworkState({ type: "none", isConnected: false });
    emitAppState("background");
    jest.mocked(NetInfo.refresh).mockImplementationOnce(async () => emitNetworkState(WIFI));
    emitAppState("active");
    expect(server.sockets).toHaveLength(2);
  });
});

test("a queued modal is presented on iOS only after the previous one has been dismissed", () => {
  const renderModals = (isFirstVisible: boolean) => (
    <>
      <ModalLayer label="first" visible={isFirstVisible} />
      <ModalLayer label="second" visible />
    </>
  );
  render(renderModals(true));
  const [firstModal, secondModal] = screen.UNSAFE_getAllByType(Modal);
  act(() => firstModal.props.onShow());

  screen.rerender(renderModals(false));
  expect(secondModal.props.visible).toBe(Platform.OS === "android");
  if (Platform.OS === "ios") act(() => firstModal.props.onDismiss());
  expect(secondModal.props.visible).toBe(true);
});

test("a haptic uses the platform's own feedback engine", () => {
  playTapHaptic();
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});
