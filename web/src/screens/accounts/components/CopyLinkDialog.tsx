import { Alert, Button, CopyButton, Group, Stack, Text, TextInput } from '@mantine/core';
import { Check, Copy, MailWarning } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Account, PasswordLink } from '../../../../../src/api/schema';
import { Dialog } from '../../../components';
import { useFormatters } from '../../../hooks';

interface Props {
  account: Account;
  link: PasswordLink;
  onClose(): void;
}

export function CopyLinkDialog({ account, link, onClose }: Props): ReactNode {
  const { formatDateTime } = useFormatters();

  return (
    <Dialog
      title={`${account.hasPassword ? 'Reset link' : 'Invitation'} for ${account.name}`}
      size="lg"
      onClose={onClose}
    >
      <Stack>
        {link.isMailed ? (
          <Text>
            The link is on its way to <b>{account.email}</b>. You can also copy it and send it
            yourself.
          </Text>
        ) : (
          <Alert color="yellow" icon={<MailWarning size={18} />}>
            This server is not set up to send email. Copy the link and send it to {account.name}{' '}
            yourself.
          </Alert>
        )}
        <TextInput
          label="Link"
          description={`It works once, until ${formatDateTime(link.expiresAt)}, and is not shown again.`}
          readOnly
          value={link.url}
          onFocus={event => event.currentTarget.select()}
        />
        <Group gap="xs" justify="flex-end">
          <CopyButton value={link.url}>
            {({ copied, copy }) => (
              <Button
                variant="default"
                data-autofocus
                leftSection={copied ? <Check size={16} /> : <Copy size={16} />}
                onClick={copy}
              >
                {copied ? 'Copied' : 'Copy link'}
              </Button>
            )}
          </CopyButton>
          <Button onClick={onClose}>Done</Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
