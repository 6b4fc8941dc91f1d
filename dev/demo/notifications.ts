import { minutesAgo, type Demo, type Scene } from './scene.ts';

/** Everyone last looked a few hours ago, so that only the newest are unread. */
export function notificationScenes({ as }: Demo): Scene[] {
  return Object.values(as).map((person) => ({
    at: minutesAgo(200),
    async play() {
      const [newest] = (await person.must('listNotifications', { limit: 1 })).items;
      if (newest) await person.must('markNotificationsRead', { upToSeq: newest.seq });
    },
  }));
}
