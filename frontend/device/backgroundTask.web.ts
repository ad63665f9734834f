/** A browser needs no task: a hidden tab keeps its socket open, and a closed one runs nothing. */
export function registerBackgroundCheck(): void {}
