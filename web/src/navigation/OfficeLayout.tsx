import { Alert } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { useApiQuery } from '../hooks';
import classes from './OfficeLayout.module.css';
import { Sidebar } from './Sidebar';

export function OfficeLayout(): ReactNode {
  const { online } = useNetwork();
  // Every live refresh refetches this query, and a closed socket starts one.
  const { isError: isServerUnreachable } = useApiQuery('/company');

  return (
    <div className={classes.layout}>
      <a className={classes.skipLink} href="#content">
        Skip to content
      </a>
      <Sidebar />
      <main id="content" tabIndex={-1} className={classes.content}>
        {(!online || isServerUnreachable) && (
          <Alert color="yellow" icon={<CloudOff size={18} />} mb="md">
            Wrenchline cannot be reached. This page may be out of date, and changes cannot be saved.
          </Alert>
        )}
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
