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

export type AlertText = Pick<Notice, 'title' | 'body'>;

/** An event tells a person of a record once, by the first notice that names them. */
export function oncePerPerson(notices: Notice[]): Notice[] {
  const told = new Set<string>();
  return notices.filter(
    ({ userId, targetId }) => !told.has(userId + targetId) && told.add(userId + targetId),
  );
}

/** Where two areas tell of one event, whoever `preferred` names gets none of the `usual` notices. */
export function preferNotices(preferred: Notice[], usual: Notice[]): Notice[] {
  const told = new Set(preferred.map(({ userId }) => userId));
  return [...preferred, ...usual.filter(({ userId }) => !told.has(userId))];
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
