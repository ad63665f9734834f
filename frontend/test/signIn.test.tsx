import { api } from "@moonthread/core/base";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

import { InMemoryServer } from "./support/InMemoryServer";
import { createUuid, UNPAIRED_USER } from "./support/records";
import { advanceTime, renderApp } from "./support/renderApp";

test("signing in stores the token in the keychain, readable while the phone is locked", async () => {
  const server = new InMemoryServer()
    .setHandler(api.requestEmailCode, () => undefined)
    .setHandler(api.verifyEmailCode, () => ({ token: "new-token", user: UNPAIRED_USER }))
    .setHandler(api.getMe, () => UNPAIRED_USER);
  await renderApp("/", { server, user: null });
  fireEvent.changeText(screen.getByLabelText("E-mail"), "mei@example.com");
  fireEvent.press(screen.getByRole("button", { name: "Send me a code" }));
  fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "123 456");

  await screen.findByRole("tab", { name: "Home" });
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("moonthread.token", "new-token", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("a token left in the keychain by an earlier installation is deleted", async () => {
  await SecureStore.setItemAsync("moonthread.token", "old-token");
  await renderApp("/", { user: null });
  expect(screen.getByRole("button", { name: "Send me a code" })).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync("moonthread.token")).toBeNull();
});

test("a start date picked late in the evening keeps its local day", async () => {
  const openAndroidPicker = jest.mocked(DateTimePickerAndroid.open);
  const server = new InMemoryServer().setHandler(api.createPairRequest, () => ({ id: createUuid(9), coupleId: null }));
  await renderApp("/pair", { server, user: UNPAIRED_USER });

  fireEvent.press(screen.getByRole("button", { name: /Together since/ }));
  const pickedDate = new Date(2024, 2, 1, 23, 30);
  if (Platform.OS === "android") act(() => openAndroidPicker.mock.calls[0][0].onValueChange(undefined, pickedDate));
  else fireEvent(screen.getByTestId("date-picker"), "valueChange", undefined, pickedDate);
  fireEvent.changeText(screen.getByLabelText("Partner's code"), "acd-efg");
  fireEvent.press(screen.getByRole("button", { name: "Ask to pair" }));
  await advanceTime(10);

  expect(server.listRequests(api.createPairRequest)[0].body).toEqual({ inviteCode: "ACDEFG", startDate: "2024-03-01" });
});
