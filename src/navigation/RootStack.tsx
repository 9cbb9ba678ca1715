import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CallDetailScreen } from '../screens/calls/CallDetailScreen';
import { EditCallScreen } from '../screens/calls/EditCallScreen';
import { NewCallScreen } from '../screens/calls/NewCallScreen';
import { MachineDetailScreen } from '../screens/equipment/MachineDetailScreen';
import { MachineFormScreen } from '../screens/equipment/MachineFormScreen';
import { JobLaborScreen } from '../screens/jobs/JobLaborScreen';
import { JobPartsScreen } from '../screens/jobs/JobPartsScreen';
import { JobPhotosScreen } from '../screens/jobs/JobPhotosScreen';
import { DueSoonScreen } from '../screens/maintenance/DueSoonScreen';
import { PmDetailScreen } from '../screens/maintenance/PmDetailScreen';
import { ScheduleFormScreen } from '../screens/maintenance/ScheduleFormScreen';
import { TemplateFormScreen } from '../screens/maintenance/TemplateFormScreen';
import { TemplatesScreen } from '../screens/maintenance/TemplatesScreen';
import { SyncStatusScreen } from '../screens/settings/SyncStatusScreen';
import { RecentWorkScreen } from '../screens/work/RecentWorkScreen';
import { RootTabs } from './RootTabs';
import type { RootRoutes } from './routes';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={RootTabs} />
      <Stack.Screen name="CallDetail" component={CallDetailScreen} getId={getJobId} />
      <Stack.Screen name="NewCall" component={NewCallScreen} />
      <Stack.Screen name="EditCall" component={EditCallScreen} />
      <Stack.Screen name="PmDetail" component={PmDetailScreen} getId={getJobId} />
      <Stack.Screen name="DueSoon" component={DueSoonScreen} />
      <Stack.Screen name="ScheduleForm" component={ScheduleFormScreen} />
      <Stack.Screen name="Templates" component={TemplatesScreen} />
      <Stack.Screen name="TemplateForm" component={TemplateFormScreen} />
      <Stack.Screen name="MachineDetail" component={MachineDetailScreen} />
      <Stack.Screen name="MachineForm" component={MachineFormScreen} />
      <Stack.Screen name="JobLabor" component={JobLaborScreen} />
      <Stack.Screen name="JobParts" component={JobPartsScreen} />
      <Stack.Screen name="JobPhotos" component={JobPhotosScreen} />
      <Stack.Screen name="RecentWork" component={RecentWorkScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
    </Stack.Navigator>
  );
}

/** Each job has its own screen, so a notification for one job does not replace another that is open. */
function getJobId({ params }: { params: { jobId: string } }): string {
  return params.jobId;
}
