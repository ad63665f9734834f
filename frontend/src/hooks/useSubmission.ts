import { useRef, useState } from "react";

import { getErrorMessage } from "@/api/errors";

export interface Submission<Arguments extends unknown[]> {
  /** Does nothing while an earlier call is pending. */
  submit(...args: Arguments): void;
  isPending: boolean;
  errorMessage: string | undefined;
}

/** Tracks a form's submit action, whose error is shown beside the form. It also works before sign-in. */
export function useSubmission<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): Submission<Arguments> {
  const [state, setState] = useState<{ isPending: boolean; errorMessage?: string }>({ isPending: false });
  const isRunning = useRef(false);

  async function runAction(args: Arguments): Promise<void> {
    isRunning.current = true;
    setState({ isPending: true });
    try {
      await action(...args);
      setState({ isPending: false });
    } catch (error) {
      setState({ isPending: false, errorMessage: getErrorMessage(error) });
    }
    isRunning.current = false;
  }

  return {
    isPending: state.isPending,
    errorMessage: state.errorMessage,
    submit(...args) {
      if (!isRunning.current) void runAction(args);
    },
  };
}
