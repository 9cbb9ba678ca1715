import { Alert } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import classes from './OfficeLayout.module.css';
import { Sidebar } from './Sidebar';

export function OfficeLayout(): ReactNode {
  const { online } = useNetwork();

  return (
    <div className={classes.layout}>
      <a className={classes.skipLink} href="#content">
        Skip to content
      </a>
      <Sidebar />
      <main id="content" tabIndex={-1} className={classes.content}>
        {!online && (
          <Alert color="yellow" icon={<CloudOff size={18} />} mb="md">
            You are offline. This page may be out of date, and changes cannot be saved.
          </Alert>
        )}
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
