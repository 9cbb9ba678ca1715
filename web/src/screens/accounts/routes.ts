import type { RouteObject } from 'react-router';

/** Shown without a session, outside the sidebar layout. */
export const publicRoutes: RouteObject[] = [];

export const accountRoutes: RouteObject[] = [];

export const adminRoutes: RouteObject[] = [];
