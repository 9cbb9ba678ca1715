import type { RouteObject } from 'react-router';

export const dispatchRoutes: RouteObject[] = [];
