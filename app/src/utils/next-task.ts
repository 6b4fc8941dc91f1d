/** Lets waiting taps and frames through, between two heavy steps. */
export function nextTask(): Promise<void> {
  return new Promise((resume) => setTimeout(resume, 0));
}
