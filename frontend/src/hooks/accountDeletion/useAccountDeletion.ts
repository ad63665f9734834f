import { api, ApiError, type SignInResult } from "@moonthread/core/base";

import { ApiClient } from "@/api/ApiClient";
import { useAccount } from "@/hooks/useAccount";
import { useAppDependencies } from "@/hooks/useAppDependencies";
import { useSessionManager } from "@/hooks/useSession";
import { confirmAction } from "@/services/dialogs";
import { showToast } from "@/services/toasts";

/** Returns a function that takes a fresh sign-in, asks one last time, and deletes the account with that session. */
export function useAccountDeletion(): (freshSession: SignInResult) => Promise<void> {
  const { userId, socket } = useAccount();
  const { network } = useAppDependencies();
  const sessionManager = useSessionManager();

  async function deleteAccount(freshClient: ApiClient): Promise<void> {
    // The server's closing of the socket would end the session as a refused token, which keeps drafts on the device.
    socket.disconnect();
    try {
      await freshClient.call(api.deleteMe);
    } catch (error) {
      socket.connect();
      throw error;
    }
    await sessionManager.signOut();
    showToast("Your account has been deleted.");
  }

  return async ({ token, user }) => {
    const freshClient = new ApiClient(network, { token, onRefused: () => undefined });
    try {
      if (user.id !== userId)
        throw new ApiError("forbidden", "That sign-in is for another account. Nothing was deleted.");
      const isConfirmed = await confirmAction({
        title: "Delete your account forever?",
        message: "Your memories, anniversaries and albums can't be brought back, by you or by us.",
        confirmLabel: "Delete forever",
        cancelLabel: "Keep my account",
      });
      if (isConfirmed) await deleteAccount(freshClient);
    } finally {
      // Unless it is revoked, the fresh session stays listed as a signed-in device.
      freshClient.call(api.signOut).catch(() => undefined);
    }
  };
}
