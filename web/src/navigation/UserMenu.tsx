import { Menu, Text, UnstyledButton } from '@mantine/core';
import { ChevronsUpDown, KeyRound, ListTodo, LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useCompany, useCurrentUser, useSession } from '../hooks';
import { showErrorToast } from '../utils/toasts';
import classes from './Sidebar.module.css';

export function UserMenu(): ReactNode {
  const { signOut } = useSession();
  const user = useCurrentUser();
  const company = useCompany();

  return (
    <Menu position="right-end" shadow="md" width={200}>
      <Menu.Target>
        <UnstyledButton className={classes.userButton}>
          <div>
            <Text fw={700} truncate>
              {user.name}
            </Text>
            <Text size="xs" c="blue.3" truncate>
              {company.name}
            </Text>
          </div>
          <ChevronsUpDown size={16} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item component={Link} to="/setup" leftSection={<ListTodo size={16} />}>
          Setup checklist
        </Menu.Item>
        <Menu.Item component={Link} to="/password" leftSection={<KeyRound size={16} />}>
          Change password
        </Menu.Item>
        <Menu.Divider />
        <Menu.Item
          leftSection={<LogOut size={16} />}
          onClick={() => signOut().catch(showErrorToast)}
        >
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
