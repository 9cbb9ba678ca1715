import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import PostalMime, { type Email } from 'postal-mime';
import { findMiscounted, reportCheck } from './checks';
import type { Installation } from './installation';
import { getInvoiceRecipient } from './officeWork';
import type { SavedWork } from './savedWork';
import type { Shop } from './shop';
import { waitForCondition } from './waitForCondition';

export async function checkDeliveries(
  installation: Installation,
  shop: Shop,
  saved: SavedWork,
): Promise<void> {
  // After a timeout, the checks name what is missing.
  await waitForDeliveries(installation, shop).catch((error: Error) =>
    reportCheck('the server has nothing left to deliver', [error.message]),
  );
  const listExpectedTitles = (userId: string): string[] =>
    saved.assignments
      .filter(({ assigneeId }) => assigneeId === userId)
      .map(({ callNumber }) => `Call ${callNumber} assigned to you`);

  reportCheck(
    'each assignment is displayed once on its phone',
    shop.technicians.flatMap(({ user, phone }) => {
      const titles = phone.device.localNotifications.displayed.map(({ title }) => title);
      return findMiscounted(listExpectedTitles(user.id), titles);
    }),
  );

  const messages = await readMessages(installation.mailDirectory);
  const subjects = messages.map(({ subject }) => subject);
  const recipients = messages.map(({ to }) => to?.[0].address);
  reportCheck(
    'each assignment to the technician without a phone is emailed',
    findMiscounted(listExpectedTitles(shop.unreachableTechnician.id), subjects),
  );
  reportCheck(
    'each invoice is emailed',
    findMiscounted(saved.invoiceIds.map(getInvoiceRecipient), recipients),
  );
}

async function waitForDeliveries({ postgres }: Installation, shop: Shop): Promise<void> {
  await waitForCondition('mail and notifications to be delivered', async () => {
    const pending = await postgres.queryValues(`
      SELECT 1 FROM mail_messages
      UNION ALL
      SELECT 1 FROM pending_notifications
      WHERE email_due_at IS NOT NULL OR user_id <> '${shop.unreachableTechnician.id}'`);
    return pending.length === 0;
  });
}

/** A crash between sending and recording repeats a message with the same Message-ID, which counts once. */
async function readMessages(mailDirectory: string): Promise<Email[]> {
  const copies = await Promise.all(
    readdirSync(mailDirectory).map(name =>
      PostalMime.parse(readFileSync(join(mailDirectory, name))),
    ),
  );
  const messagesById = new Map(copies.map(message => [message.messageId, message]));
  console.log(
    `        the relay received ${copies.length} copies of ${messagesById.size} messages`,
  );
  return [...messagesById.values()];
}
