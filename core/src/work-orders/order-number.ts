/** The digits of a search that is an order's number, however typed: "WO-1042", "wo 1042", "#1042". */
export function orderNumberIn(query: string): number | undefined {
  const digits = /^(?:wo[\s–-]*|#)?(\d{1,9})$/i.exec(query.trim())?.[1];
  return digits === undefined ? undefined : Number(digits);
}
