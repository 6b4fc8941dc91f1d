import type { z } from 'zod';
import { approvalsContract } from '../approvals/contract.ts';
import { attendanceContract } from '../attendance/contract.ts';
import { authContract } from '../auth/contract.ts';
import { directoryContract } from '../directory/contract.ts';
import { homeContract } from '../home/contract.ts';
import { mediaContract } from '../media/contract.ts';
import { notificationsContract } from '../notifications/contract.ts';
import { requestsContract } from '../requests/contract.ts';
import { shiftsContract } from '../shifts/contract.ts';
import { stockContract } from '../stock/contract.ts';
import { workOrdersContract } from '../work-orders/contract.ts';
import { healthContract } from './health.ts';

export * from './fields.ts';
export * from './route.ts';

/** Every route, by the area that answers it. */
export const areas = {
  approvals: approvalsContract,
  attendance: attendanceContract,
  auth: authContract,
  directory: directoryContract,
  health: healthContract,
  home: homeContract,
  media: mediaContract,
  notifications: notificationsContract,
  requests: requestsContract,
  shifts: shiftsContract,
  stock: stockContract,
  workOrders: workOrdersContract,
};

export type Area = keyof typeof areas;

type AllOf<Union> = (Union extends unknown ? (each: Union) => void : never) extends (
  all: infer All,
) => void
  ? All
  : never;

export type Contract = AllOf<(typeof areas)[Area]>;
export type RouteName = keyof Contract;
/** What a caller sends. */
export type Input<Name extends RouteName> = z.input<Contract[Name]['input']>;
/** The input once it is checked and tidied. */
export type Checked<Name extends RouteName> = z.output<Contract[Name]['input']>;
export type Output<Name extends RouteName> = z.output<Contract[Name]['output']>;

export const contract = Object.assign({}, ...Object.values(areas)) as Contract;

export function areaOf(name: RouteName): Area {
  return (Object.keys(areas) as Area[]).find((area) => name in areas[area]) as Area;
}
