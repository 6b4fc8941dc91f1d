import { hourMs, type Area } from '@sitehand/core';
import { expireDocuments } from './approvals/decide.ts';
import { followAttempts } from './approvals/follow-attempts.ts';
import { approvalRoutes } from './approvals/routes.ts';
import { attendanceRoutes } from './attendance/routes.ts';
import { authRoutes } from './auth/routes.ts';
import { removeExpiredSessions } from './auth/sessions.ts';
import { directoryRoutes } from './directory/routes.ts';
import { healthRoutes } from './health/routes.ts';
import { homeRoutes } from './home/routes.ts';
import type { Routes } from './http/handler.ts';
import type { Job } from './jobs.ts';
import { mediaRoutes } from './media/routes.ts';
import { removeUnattachedMedia } from './media/sweep.ts';
import { notificationRoutes } from './notifications/routes.ts';
import type { WaitingRoom } from './notifications/waiting-room.ts';
import type { Parts } from './parts.ts';
import { followLeaveForm, followOrder } from './requests/follow.ts';
import { leaveBetween } from './requests/leave-between.ts';
import { passStrandedLeave } from './requests/pass-leave.ts';
import { mayReadMediaOf } from './requests/read.ts';
import { requestRoutes } from './requests/routes.ts';
import { shiftRoutes } from './shifts/routes.ts';
import { stockRoutes } from './stock/routes.ts';
import { workOrderRoutes } from './work-orders/routes.ts';

/** The one place where areas meet: what one must do inside another's transaction is handed in here. */
export function assembleRoutes(parts: Parts, room: WaitingRoom): Routes<Area> {
  const withLeaveForms = { ...parts, onDecided: followLeaveForm };
  return {
    ...approvalRoutes(withLeaveForms),
    ...attendanceRoutes(parts),
    ...authRoutes(parts),
    ...directoryRoutes(parts),
    ...healthRoutes(parts),
    ...homeRoutes(parts),
    ...mediaRoutes(parts, (actor, owner) => mayReadMediaOf(parts.db, actor, owner)),
    ...notificationRoutes(parts, room),
    ...requestRoutes(withLeaveForms),
    ...shiftRoutes({ ...parts, readLeave: leaveBetween }),
    ...stockRoutes(parts),
    ...workOrderRoutes(parts, followOrder),
  };
}

export function assembleJobs(parts: Parts): Job[] {
  return [
    followAttempts({ ...parts, onDecided: followLeaveForm }),
    { name: 'expired documents', everyMs: 5000, run: () => expireDocuments(parts) },
    { name: 'stranded leave', everyMs: 15_000, run: () => passStrandedLeave(parts) },
    { name: 'abandoned uploads', everyMs: hourMs, run: () => parts.files.removeAbandoned() },
    { name: 'expired sign-ins', everyMs: hourMs, run: () => removeExpiredSessions(parts) },
    { name: 'unattached media', everyMs: hourMs, run: () => removeUnattachedMedia(parts) },
  ];
}
