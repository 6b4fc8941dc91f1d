import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RequestType, Product, SlipType } from '@sitehand/core';

export type TabParams = {
  Home: undefined;
  Work: undefined;
  Requests: undefined;
  Shifts: undefined;
};

export type StackParams = {
  Approvals: undefined;
  Attendance: undefined;
  ConvertRequest: { id: string };
  CriticalStock: { warehouseId?: string } | undefined;
  Document: { id: string };
  NewOrder: undefined;
  NewPassword: undefined;
  NewRequest: { type: RequestType; draftId?: string };
  NewSlip: { type: SlipType; warehouseId: string; counterparty?: string; products?: Product[] };
  Notifications: undefined;
  PlanShifts: { unitId: string; month: string; date?: string; personName?: string } | undefined;
  Profile: undefined;
  Request: { id: string; changesKept?: boolean };
  ReviewPlan: undefined;
  Slip: { id: string };
  Slips: { warehouseId: string };
  StockInquiry: { productId?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Warehouse: undefined;
  WorkOrder: { id: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
