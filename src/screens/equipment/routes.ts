export type EquipmentRoutes = {
  MachineDetail: { machineId: string };
  MachineForm: { unitNumber?: string };
};
