import type { ReactNode } from 'react';
import classes from './EmailAddress.module.css';

interface Props {
  email?: string;
}

/** Wraps an address that is wider than its container, before the @ if that is enough. */
export function EmailAddress({ email = '' }: Props): ReactNode {
  const domainIndex = Math.max(email.lastIndexOf('@'), 0);
  return (
    <span className={classes.address}>
      {email.slice(0, domainIndex)}
      <wbr />
      {email.slice(domainIndex)}
    </span>
  );
}
