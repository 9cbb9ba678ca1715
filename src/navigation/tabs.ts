import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Settings from 'lucide-react-native/icons/settings';
import Wrench from 'lucide-react-native/icons/wrench';
import { DispatchBoardScreen } from '../screens/dispatch/DispatchBoardScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { MyWorkScreen } from '../screens/work/MyWorkScreen';

export const TABS = {
  MyWork: { label: 'My Work', icon: Wrench, component: MyWorkScreen },
  Dispatch: { label: 'Dispatch', icon: ClipboardList, component: DispatchBoardScreen },
  Settings: { label: 'Settings', icon: Settings, component: SettingsScreen },
};

export type TabName = keyof typeof TABS;

export const TECHNICIAN_TAB_NAMES: TabName[] = ['MyWork', 'Settings'];
export const DISPATCHER_TAB_NAMES: TabName[] = ['Dispatch', 'Settings'];
