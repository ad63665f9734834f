/** The screen timeout is disabled while this set is not empty. */
export const wakeLockTags = new Set<string>();

export const activateKeepAwakeAsync = async (tag: string) => void wakeLockTags.add(tag);
export const deactivateKeepAwake = async (tag: string) => void wakeLockTags.delete(tag);
