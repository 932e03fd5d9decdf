/** Runs `job` after every job that was enqueued before it has settled. */
export type Enqueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): Enqueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = lastJob.then(job);
    // The caller of a job receives its rejection; the next job runs regardless.
    lastJob = result.catch(() => undefined);
    return result;
  };
}
