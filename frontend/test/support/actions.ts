import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";

import { advanceTime } from "./renderApp";

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(10);
}

/** Presses a button that closes its modal. iOS then reports the dismissal, which the mocked modal never does. */
export async function pressModalButton(name: string | RegExp) {
  const modal = screen.UNSAFE_getAllByType(Modal).findLast(({ props }) => props.visible);
  await pressButton(name);
  if (Platform.OS === "ios") act(() => modal.props.onDismiss());
  await advanceTime(10);
}
