import { useCallback } from "react";
import { useSelector } from "react-redux";

import { writeDraft } from "@/services/account/drafts";
import type { Draft } from "@/store/draftsSlice";
import type { RootState } from "@/store/store";

import { useAccount } from "./useAccount";

/** Input that survives Back, a reload and a refused token. Setting undefined or "" removes the draft. */
export function useDraft<Value>(key: string): [Draft<Value> | undefined, (value: Value | undefined) => void] {
  const account = useAccount();
  const draft = useSelector((state: RootState) => state.drafts[key] as Draft<Value> | undefined);
  const setValue = useCallback((value: Value | undefined) => writeDraft(account, key, value), [account, key]);
  return [draft, setValue];
}
