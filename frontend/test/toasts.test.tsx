import { act, render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { ToastHost } from "@/components/ui/ToastHost";
import { showToast, showToastWhilePending } from "@/services/toasts";

function Hosts({ hasSheet = false }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ToastHost defaultPosition="bottom" />
      {hasSheet && <ToastHost defaultPosition="top" />}
    </SafeAreaInsetsContext>
  );
}

/** Shows "Sending…", and returns the function that ends its task. */
async function startPendingToast() {
  let resolveTask;
  void showToastWhilePending("Sending…", new Promise((resolve) => (resolveTask = resolve)));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText("Sending…")).toBeOnTheScreen();
  return () => act(async () => resolveTask());
}

beforeEach(() => jest.useFakeTimers());

test("a toast that precedes the first host is shown when that host mounts", async () => {
  showToast("You've been signed out.");
  await jest.advanceTimersByTimeAsync(1000);

  render(<Hosts />);

  expect(screen.getByText("You've been signed out.")).toBeOnTheScreen();
});

test("a pending toast is hidden although a sheet has opened since", async () => {
  render(<Hosts />);
  const finishTask = await startPendingToast();
  screen.rerender(<Hosts hasSheet />);

  await finishTask();

  expect(screen.queryByText("Sending…")).toBeNull();
});

test("the end of a pending task leaves the toast that replaced its own", async () => {
  render(<Hosts />);
  const finishTask = await startPendingToast();
  showToast("Memory deleted");
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await finishTask();

  expect(screen.getByText("Memory deleted")).toBeOnTheScreen();
});
