import { ObservableValue } from "@/utils/ObservableValue";

/** The code from an opened invite link, held until the user has signed in and set up a profile. */
export const pendingInviteCode = new ObservableValue<string | undefined>(undefined);
