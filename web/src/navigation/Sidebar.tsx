import { ListTodo } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, NavLink } from 'react-router';
import { Logo } from '../components/ui/Logo';
import { useApiQuery, useCurrentUser } from '../hooks';
import { PendingCount } from './PendingCount';
import classes from './Sidebar.module.css';
import { SIDEBAR_SECTIONS } from './sidebarSections';
import { UserMenu } from './UserMenu';

export function Sidebar(): ReactNode {
  const isAdmin = useCurrentUser().role === 'admin';
  const { data: setupProgress } = useApiQuery('/setup-progress');

  return (
    <nav aria-label="Main" className={classes.sidebar}>
      <Link to="/" className={classes.homeLink}>
        <Logo />
      </Link>
      <div className={classes.sections}>
        {setupProgress?.hasCalls === false && (
          <NavLink to="/setup" className={classes.link}>
            <ListTodo size={17} />
            Get started
          </NavLink>
        )}
        {SIDEBAR_SECTIONS.map(({ title, links }) => (
          <div key={title}>
            <div className={classes.sectionTitle}>{title}</div>
            {links
              .filter(link => isAdmin || !link.isAdminOnly)
              .map(link => (
                <NavLink key={link.path} to={link.path} className={classes.link}>
                  <link.icon size={17} />
                  {link.label}
                  {link.pendingList && <PendingCount {...link.pendingList} />}
                </NavLink>
              ))}
          </div>
        ))}
      </div>
      <UserMenu />
    </nav>
  );
}
