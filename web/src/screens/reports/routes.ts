import type { RouteObject } from 'react-router';

export const reportRoutes: RouteObject[] = [
  {
    path: 'reports',
    lazy: { Component: async () => (await import('./ServiceReportScreen')).ServiceReportScreen },
  },
  {
    path: 'reports/pm-on-time',
    lazy: { Component: async () => (await import('./PmOnTimeReportScreen')).PmOnTimeReportScreen },
  },
  {
    path: 'reports/labor',
    lazy: { Component: async () => (await import('./LaborReportScreen')).LaborReportScreen },
  },
  {
    path: 'reports/revenue',
    lazy: { Component: async () => (await import('./RevenueReportScreen')).RevenueReportScreen },
  },
  {
    path: 'reports/maintenance-cost',
    lazy: { Component: async () => (await import('./CostReportScreen')).CostReportScreen },
  },
  {
    path: 'reports/damage',
    lazy: { Component: async () => (await import('./DamageReportScreen')).DamageReportScreen },
  },
  {
    path: 'reports/unbilled',
    lazy: { Component: async () => (await import('./UnbilledReportScreen')).UnbilledReportScreen },
  },
];
