import { Alert } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { RecordLink } from '../../../components';
import { useCompany, useCurrentUser } from '../../../hooks';

/** Issuing freezes the company's details, so a draft says when they were never entered. */
export function MissingAddressAlert(): ReactNode {
  const isAdmin = useCurrentUser().role === 'admin';

  return (
    useCompany().address === '' && (
      <Alert color="yellow" icon={<TriangleAlert size={18} />}>
        Your company has no address to print. Before issuing,{' '}
        {!isAdmin && 'ask an administrator to '}check the address, tax rate and first invoice number
        in {isAdmin ? <RecordLink to="/settings">Settings</RecordLink> : 'Settings'}.
      </Alert>
    )
  );
}
