import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** Unsubmitted input. This is a stored format: a change needs a migration in store.ts. */
export interface Draft<Value = unknown> {
  /** The couple that was active when the user last changed the draft. */
  coupleId: string | null;
  value: Value;
}

export const draftsSlice = createSlice({
  name: "drafts",
  initialState: {} as Record<string, Draft>,
  reducers: {
    saveDraft(state, { payload }: PayloadAction<{ key: string; draft: Draft }>) {
      state[payload.key] = payload.draft;
    },
    removeDraft(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
});
