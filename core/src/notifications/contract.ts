import { z } from 'zod';
import {
  countSchema,
  exactText,
  idSchema,
  instantSchema,
  maxPageSize,
  maxTitleLength,
  pagedSchema,
  paging,
} from '../contract/fields.ts';
import type { AreaContract } from '../contract/route.ts';
import { notificationKinds, targetTypes } from './notice.ts';

/** Well under the 60 s after which proxies commonly drop a silent connection. */
export const maxPullWaitS = 25;

const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  seq: z.int().describe("Counts each person's notifications from 1, without gaps"),
  kind: z.enum(notificationKinds),
  title: z.string(),
  body: z.string(),
  targetType: z.enum(targetTypes),
  targetId: idSchema,
  read: z.boolean(),
  at: instantSchema,
});
export type NotificationRecord = z.infer<typeof notificationSchema>;

const deviceToken = exactText('Device token', maxTitleLength).min(1, 'Device token is required');

export const notificationsContract = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'My notifications, newest first; with `after`, the newer ones, oldest first',
    access: 'signedIn',
    input: paging().extend({ after: countSchema.optional() }),
    output: pagedSchema(notificationSchema).extend({ unread: z.int() }),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark some of my notifications read, or all up to a number',
    access: 'signedIn',
    input: z
      .object({
        ids: z.array(idSchema).max(maxPageSize, `Give at most ${maxPageSize} ids`).optional(),
        upToSeq: countSchema.optional(),
      })
      .refine(
        ({ ids, upToSeq }) => (ids === undefined) !== (upToSeq === undefined),
        'Give either ids or upToSeq',
      ),
    output: z.object({ unread: z.int() }),
  },
  registerDeviceToken: {
    method: 'POST',
    path: '/device-tokens',
    summary: "Tie a phone's token to this sign-in, taking it from any other",
    access: 'signedIn',
    background: true,
    input: z.object({
      token: deviceToken,
      platform: exactText('Platform', 32).min(1, 'Platform is required'),
    }),
    output: z.object({
      cursor: z.int().describe('My newest `seq`'),
      signIn: z
        .object({ id: idSchema, cursor: z.int() })
        .describe('This sign-in, and my newest `seq` when it began'),
    }),
  },
  pullNotifications: {
    method: 'POST',
    path: '/push/pull',
    summary: 'My notifications after a number, oldest first. Held open while there are none',
    access: 'signedIn',
    background: true,
    input: z.object({
      token: deviceToken,
      after: countSchema,
      waitS: z
        .number()
        .min(0, 'A wait cannot be negative')
        .max(maxPullWaitS, `A pull waits at most ${maxPullWaitS} s`)
        .default(maxPullWaitS),
    }),
    output: z.object({
      items: z.array(notificationSchema),
      cursor: z.int().describe("The next pull's `after`"),
      more: z.boolean().describe('Whether further ones are waiting already'),
    }),
  },
} as const satisfies AreaContract;
