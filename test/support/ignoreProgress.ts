/** A `ProgressReporter` for work whose progress does not matter. */
export async function ignoreProgress(): Promise<void> {}
