/** Even `wait(0)` lets waiting taps and frames through, between two heavy steps. */
export function wait(ms: number): Promise<void> {
  return new Promise((resume) => setTimeout(resume, ms));
}
