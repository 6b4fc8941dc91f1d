export const notificationKinds = ['task', 'request', 'stock', 'approval'] as const;
export const targetTypes = ['work_order', 'request', 'product', 'document'] as const;

/** What one person is told of one event. */
export interface Notice {
  userId: string;
  kind: (typeof notificationKinds)[number];
  title: string;
  body: string;
  targetType: (typeof targetTypes)[number];
  targetId: string;
  /** True for the person who acted: theirs is listed, and raises no alert. */
  read: boolean;
}

/** An event tells a person of a record once, by the first notice that names them. */
export function oncePerPerson(notices: Notice[]): Notice[] {
  const told = new Set<string>();
  return notices.filter(
    ({ userId, targetId }) => !told.has(userId + targetId) && told.add(userId + targetId),
  );
}

/** Someone's own text, cut to one short line for an alert. */
export function excerpt(text: string, maxLength = 100): string {
  const letters = [...text.replace(/\s+/g, ' ').trim()];
  return letters.length <= maxLength
    ? letters.join('')
    : `${letters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`;
}
