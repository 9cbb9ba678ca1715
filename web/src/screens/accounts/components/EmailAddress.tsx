import type { ReactNode } from 'react';
import classes from './EmailAddress.module.css';

interface Props {
  email?: string;
}

/** Wraps an address that is wider than its container. */
export function EmailAddress({ email }: Props): ReactNode {
  return <span className={classes.address}>{email}</span>;
}
