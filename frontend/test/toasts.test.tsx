import { act, render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { ToastHost } from "@/components/ui/ToastHost";
import { showToast, showToastWhilePending } from "@/services/toasts";

function renderHost() {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ToastHost defaultPosition="bottom" />
    </SafeAreaInsetsContext>,
  );
}

beforeEach(() => jest.useFakeTimers());

test("a toast that precedes the first host is shown when that host mounts", async () => {
  showToast("You've been signed out.");
  await jest.advanceTimersByTimeAsync(1000);

  renderHost();

  expect(screen.getByText("You've been signed out.")).toBeOnTheScreen();
});

test("a pending toast is not left on screen when its task ends before the host has rendered it", async () => {
  renderHost();

  await act(async () => {
    await showToastWhilePending("Sending…", jest.advanceTimersByTimeAsync(1000));
  });

  expect(screen.queryByText("Sending…")).toBeNull();
});
