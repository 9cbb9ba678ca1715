import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Forklift from 'lucide-react-native/icons/forklift';
import Settings from 'lucide-react-native/icons/settings';
import Wrench from 'lucide-react-native/icons/wrench';
import { DispatchBoardScreen } from '../screens/dispatch/DispatchBoardScreen';
import { EquipmentListScreen } from '../screens/equipment/EquipmentListScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { MyWorkScreen } from '../screens/work/MyWorkScreen';

export const TABS = {
  MyWork: { label: 'My Work', icon: Wrench, component: MyWorkScreen },
  Dispatch: { label: 'Dispatch', icon: ClipboardList, component: DispatchBoardScreen },
  Equipment: { label: 'Equipment', icon: Forklift, component: EquipmentListScreen },
  Reports: { label: 'Reports', icon: ChartColumn, component: ReportsScreen },
  Settings: { label: 'Settings', icon: Settings, component: SettingsScreen },
};

export type TabName = keyof typeof TABS;

export const TECHNICIAN_TAB_NAMES: TabName[] = ['MyWork', 'Equipment', 'Settings'];
export const DISPATCHER_TAB_NAMES: TabName[] = ['Dispatch', 'Equipment', 'Reports', 'Settings'];
