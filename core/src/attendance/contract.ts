import { z } from 'zod';
import {
  exactText,
  idSchema,
  instantSchema,
  maxTitleLength,
  pagedSchema,
  paging,
} from '../contract/fields.ts';
import type { AreaContract } from '../contract/route.ts';

export const attendanceTypes = ['in', 'out'] as const;
export type AttendanceType = (typeof attendanceTypes)[number];

export const recentRecordCount = 14;

export const attendanceRecordSchema = z.object({
  id: idSchema,
  userId: idSchema,
  facilityId: idSchema,
  seq: z.int(),
  type: z.enum(attendanceTypes),
  at: instantSchema,
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  ssid: z.string().nullable(),
  bssid: z.string().nullable(),
  distanceM: z.number(),
  verified: z.boolean(),
  deviceId: z.string(),
});
export type AttendanceRecord = z.infer<typeof attendanceRecordSchema>;

const tapSchema = z.object({
  id: idSchema.optional(),
  type: z.enum(attendanceTypes),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).max(1e8),
  ssid: exactText('Wi-Fi name', 128).nullable(),
  bssid: exactText('Access point', 64).nullish(),
  deviceId: exactText('Device id', maxTitleLength).min(1, 'Device id is required'),
  fixAgeS: z.number().min(0).optional(),
  mocked: z.boolean().optional(),
  distanceM: z.number().min(0).optional().describe("The phone's own result"),
  verified: z.boolean().optional().describe("The phone's own verdict"),
});
export type Tap = z.infer<typeof tapSchema>;

export const attendanceContract = {
  recordAttendance: {
    method: 'POST',
    path: '/attendance',
    summary: 'Clock in or out. The server repeats every check and sets the time',
    access: 'signedIn',
    input: tapSchema,
    output: attendanceRecordSchema,
    answer: 'created',
  },
  listAttendance: {
    method: 'GET',
    path: '/attendance',
    summary: 'My records, newest first',
    access: 'signedIn',
    input: paging(recentRecordCount),
    output: pagedSchema(attendanceRecordSchema),
  },
} as const satisfies AreaContract;
