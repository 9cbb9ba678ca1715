import type { RouteObject } from 'react-router';

export const equipmentRoutes: RouteObject[] = [
  {
    path: 'machines',
    lazy: { Component: async () => (await import('./MachineListScreen')).MachineListScreen },
  },
  {
    path: 'machines/:id',
    lazy: { Component: async () => (await import('./MachineScreen')).MachineScreen },
  },
  {
    path: 'planning',
    lazy: { Component: async () => (await import('./PlanningScreen')).PlanningScreen },
  },
  {
    path: 'templates',
    lazy: { Component: async () => (await import('./TemplateListScreen')).TemplateListScreen },
  },
];
