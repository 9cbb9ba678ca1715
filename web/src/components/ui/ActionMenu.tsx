import { ActionIcon, Menu, type ActionIconProps } from '@mantine/core';
import { Ellipsis } from 'lucide-react';
import { useRef, type ReactNode } from 'react';

interface Props extends ActionIconProps {
  label: string;
}

export function ActionMenu({ label, children, ...buttonProps }: Props): ReactNode {
  const buttonRef = useRef<HTMLButtonElement>(null);

  return (
    // A dialog returns focus to the element that had it on opening, so the button takes it back at once.
    <Menu position="bottom-end" returnFocus={false} onClose={() => buttonRef.current?.focus()}>
      <Menu.Target>
        <ActionIcon
          ref={buttonRef}
          variant="subtle"
          color="gray"
          aria-label={label}
          {...buttonProps}
        >
          <Ellipsis size={16} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>{children}</Menu.Dropdown>
    </Menu>
  );
}
