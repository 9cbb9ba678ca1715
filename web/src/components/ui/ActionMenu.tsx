import { ActionIcon, Button, Menu, type ActionIconProps } from '@mantine/core';
import { ChevronDown, Ellipsis } from 'lucide-react';
import { useRef, type ReactNode } from 'react';

interface Props extends ActionIconProps {
  label: string;
  /** Shows `label` on a full button instead of an icon. */
  isLabelVisible?: boolean;
}

export function ActionMenu({ label, isLabelVisible, children, ...iconProps }: Props): ReactNode {
  const buttonRef = useRef<HTMLButtonElement>(null);

  return (
    // A dialog returns focus to the element that had it on opening, so the button takes it back at once.
    <Menu position="bottom-end" returnFocus={false} onClose={() => buttonRef.current?.focus()}>
      <Menu.Target>
        {isLabelVisible ? (
          <Button ref={buttonRef} variant="default" rightSection={<ChevronDown size={16} />}>
            {label}
          </Button>
        ) : (
          <ActionIcon
            ref={buttonRef}
            variant="subtle"
            color="gray"
            aria-label={label}
            {...iconProps}
          >
            <Ellipsis size={16} />
          </ActionIcon>
        )}
      </Menu.Target>
      <Menu.Dropdown>{children}</Menu.Dropdown>
    </Menu>
  );
}
