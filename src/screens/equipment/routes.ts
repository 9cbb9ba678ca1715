import type { RouteProp } from '@react-navigation/native';

export type EquipmentRoutes = {
  MachineDetail: { machineId: string };
  /** Edits `machineId`, or else creates a machine whose unit number starts as `unitNumber`. */
  MachineForm: { machineId?: string; unitNumber?: string };
};

export interface EquipmentScreenProps<Name extends keyof EquipmentRoutes> {
  route: RouteProp<EquipmentRoutes, Name>;
}
