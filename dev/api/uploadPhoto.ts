import { randomUUID } from 'node:crypto';
import type { ApiUser } from './apiUser';

/** Posts a JPEG with the form fields of PhotoUpload. */
export async function uploadPhoto(
  user: ApiUser,
  jpeg: Buffer,
  fields: Record<string, string>,
): Promise<void> {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), ...fields })) {
    form.append(name, value);
  }
  form.append('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }));
  await user.client.post('/photos', form);
}
