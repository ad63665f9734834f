import { api, SECOND_MS, type SignInResult, type User } from "@moonthread/core/base";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, matchQuery, onlineManager } from "@tanstack/react-query";
import { Image } from "expo-image";
import createLimiter from "p-limit";

import { isRefusal } from "@/api/errors";
import { queryKeys } from "@/api/queryKeys";
import type { AppDependencies } from "@/hooks/useAppDependencies";
import type { Account } from "@/services/account/Account";
import { openAccount, type AccountHandle } from "@/services/account/openAccount";
import { accountServices } from "@/services/accountServices";
import { fileTransfer } from "@/services/media/fileTransfer";
import { clearAlerts } from "@/services/notifications/alertLog";
import { outboxOperations } from "@/services/outboxOperations";
import { showToast } from "@/services/toasts";
import { combineCleanups, type Cleanup } from "@/utils/cleanup";
import { createClientId } from "@/utils/clientId";
import { ObservableValue } from "@/utils/ObservableValue";

import { deleteSession, loadSession, saveSession, subscribeToSessionChanges, updateSessionUser } from "./storedSession";

const SIGN_OUT_TIMEOUT_MS = 5 * SECOND_MS;
const UNREVOKED_SESSION_NOTICE =
  "You're signed out here. With no connection, this device stays in your list of devices until you remove it.";

export type SessionState = { status: "loading" | "signedOut" } | { status: "signedIn"; account: Account };

/** Owns the device's one session: restores, starts and ends it, with the account that belongs to it. */
export class SessionManager {
  readonly state = new ObservableValue<SessionState>({ status: "loading" });
  private current: { token: string; handle: AccountHandle; stopServices: Cleanup } | undefined;
  private pendingTeardown: Promise<unknown> = Promise.resolve();
  private unsubscribeFromOtherTabs: Cleanup | undefined;

  constructor(private readonly dependencies: AppDependencies) {}

  /** Opens the stored session, and from then on follows each sign-in and sign-out in another browser tab. */
  async restoreSession(): Promise<void> {
    const runExclusively = createLimiter(1);
    const reloadSession = (): Promise<void> => runExclusively(() => this.switchToStoredSession());
    this.unsubscribeFromOtherTabs = subscribeToSessionChanges(() => void reloadSession());
    await reloadSession();
  }

  async startSession(session: SignInResult): Promise<void> {
    await this.pendingTeardown;
    await saveSession(session);
    await this.activateSession(session);
  }

  /** Deletes everything of this user from the device, and revokes the session if the server is reachable. */
  async signOut(): Promise<void> {
    const client = this.current?.handle.account.client;
    const revocation = client?.call(api.signOut, { timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch((error: unknown) => {
      // Revoking later would mean keeping a valid token on a device that the user has signed out of.
      if (!isRefusal(error)) showToast(UNREVOKED_SESSION_NOTICE);
    });
    this.endSession({ keepsUnsentData: false });
    await Promise.allSettled([revocation, this.pendingTeardown]);
  }

  /** Releases the socket and listeners when the root unmounts; the stored session stays. */
  async dispose(): Promise<void> {
    this.unsubscribeFromOtherTabs?.();
    await this.closeAccount();
  }

  private async switchToStoredSession(): Promise<void> {
    // An unreadable keystore leads to Sign-in; the user's outbox and drafts stay on the device.
    const session = await loadSession().catch(() => undefined);
    if (session && session.token === this.current?.token) return;
    this.endSession({ keepsUnsentData: true });
    await this.pendingTeardown;
    if (session) await this.activateSession(session);
    else this.state.setValue({ status: "signedOut" });
  }

  private async closeAccount(): Promise<void> {
    const { current } = this;
    this.current = undefined;
    current?.stopServices();
    await current?.handle.close();
  }

  private async activateSession({ token, user }: SignInResult): Promise<void> {
    const handle = await openAccount({
      user,
      credentials: { token, onRefused: () => this.handleRefusedToken(token) },
      network: this.dependencies.network,
      storage: AsyncStorage,
      outbox: { operations: outboxOperations, fileTransfer, createClientId },
      showNotice: (message) => showToast(message, { position: "top" }),
    });
    const { account } = handle;
    const { socket, queryClient } = account;
    const stopServices = combineCleanups(
      ...accountServices.map((startService) => startService(account, this.dependencies)),
      onlineManager.subscribe((isOnline) => (isOnline ? socket.connect() : socket.disconnect())),
      focusManager.subscribe((isFocused) => {
        if (!isFocused) void handle.flushStore();
        else if (onlineManager.isOnline()) socket.connect();
      }),
      queryClient.getQueryCache().subscribe((event) => {
        const isSuccess = event.type === "updated" && event.action.type === "success";
        if (!isSuccess || !matchQuery({ queryKey: queryKeys.me, exact: true }, event.query)) return;
        // The previous record stays stored when this write fails.
        updateSessionUser({ token, user: event.query.state.data as User }).catch(() => undefined);
      }),
    );
    this.current = { token, handle, stopServices };
    socket.connect();
    this.state.setValue({ status: "signedIn", account });
  }

  private handleRefusedToken(token: string): void {
    // A late response for an earlier session must not end the current one.
    if (this.current?.token !== token) return;
    this.endSession({ keepsUnsentData: true });
    showToast("You've been signed out. Sign in again to carry on.");
  }

  private endSession({ keepsUnsentData }: { keepsUnsentData: boolean }): void {
    if (!this.current) return;
    const { token, handle } = this.current;
    this.state.setValue({ status: "signedOut" });
    this.pendingTeardown = this.closeAccount().then(() =>
      Promise.allSettled([
        deleteSession(token).finally(() => clearAlerts(this.dependencies.pushService)),
        handle.deleteCache(),
        keepsUnsentData ? undefined : handle.deleteUnsentData(),
        Image.clearMemoryCache(),
        Image.clearDiskCache(),
      ]),
    );
  }
}
