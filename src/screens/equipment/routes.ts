export type EquipmentRoutes = {
  MachineDetail: { machineId: string };
  /** Edits `machineId`, or else creates a machine whose unit number starts as `unitNumber`. */
  MachineForm: { machineId?: string; unitNumber?: string };
};
