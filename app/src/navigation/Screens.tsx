import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ApprovalsScreen } from '../screens/approvals/ApprovalsScreen';
import { DocumentScreen } from '../screens/approvals/DocumentScreen';
import { AttendanceScreen } from '../screens/attendance/AttendanceScreen';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { ProfileScreen } from '../screens/auth/ProfileScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { ConvertRequestScreen } from '../screens/requests/ConvertRequestScreen';
import { NewRequestScreen } from '../screens/requests/NewRequestScreen';
import { RequestScreen } from '../screens/requests/RequestScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { CriticalStockScreen } from '../screens/stock/CriticalStockScreen';
import { StockInquiryScreen } from '../screens/stock/inquiry/StockInquiryScreen';
import { NewSlipScreen, SlipScreen } from '../screens/stock/slip/SlipScreens';
import { SlipsScreen } from '../screens/stock/SlipsScreen';
import { WarehouseScreen } from '../screens/stock/WarehouseScreen';
import { NewOrderScreen } from '../screens/work-orders/NewOrderScreen';
import { OrderScreen } from '../screens/work-orders/OrderScreen';
import { WorkScreen } from '../screens/work-orders/WorkScreen';
import { MyShiftsScreen } from '../screens/shifts/mine/MyShiftsScreen';
import { PlanShiftsScreen } from '../screens/shifts/plan/PlanShiftsScreen';
import { ReviewPlanScreen } from '../screens/shifts/review/ReviewPlanScreen';
import type { StackParams, TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Work" component={WorkScreen} />
      <Tab.Screen name="Requests" component={RequestsScreen} />
      <Tab.Screen name="Shifts" component={MyShiftsScreen} />
    </Tab.Navigator>
  );
}

export function Screens(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Approvals" component={ApprovalsScreen} />
      <Stack.Screen name="Attendance" component={AttendanceScreen} />
      <Stack.Screen name="ConvertRequest" component={ConvertRequestScreen} />
      <Stack.Screen name="CriticalStock" component={CriticalStockScreen} />
      <Stack.Screen name="NewOrder" component={NewOrderScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
      <Stack.Screen name="NewRequest" component={NewRequestScreen} />
      <Stack.Screen name="NewSlip" component={NewSlipScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="PlanShifts" component={PlanShiftsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Request" component={RequestScreen} />
      <Stack.Screen name="ReviewPlan" component={ReviewPlanScreen} />
      <Stack.Screen name="Slip" component={SlipScreen} />
      <Stack.Screen name="Slips" component={SlipsScreen} />
      <Stack.Screen name="StockInquiry" component={StockInquiryScreen} />
      <Stack.Screen name="Warehouse" component={WarehouseScreen} />
      <Stack.Screen name="WorkOrder" component={OrderScreen} />
    </Stack.Navigator>
  );
}
