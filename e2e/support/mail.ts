import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import PostalMime from 'postal-mime';

async function findLatestMail(recipient: string) {
  const directory = process.env.TEST_MAIL_DIRECTORY!;
  const fileNames = (await readdir(directory)).sort().reverse();
  const messages = await Promise.all(
    fileNames.map(async fileName => PostalMime.parse(await readFile(join(directory, fileName)))),
  );
  return messages.find(message => message.to?.[0].address === recipient);
}

/** Returns the newest message that the test server has sent to `recipient`. */
export async function waitForMail(recipient: string) {
  await expect.poll(() => findLatestMail(recipient)).toBeDefined();
  return (await findLatestMail(recipient))!;
}
