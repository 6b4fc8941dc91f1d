import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Work: undefined;
};

export type StackParams = {
  Approvals: undefined;
  Attendance: undefined;
  NewOrder: undefined;
  Document: { id: string };
  NewPassword: undefined;
  Notifications: undefined;
  Profile: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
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
