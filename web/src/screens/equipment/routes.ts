import type { RouteObject } from 'react-router';

export const equipmentRoutes: RouteObject[] = [];
