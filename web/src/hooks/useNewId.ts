import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

/** Returns a UUID that lasts as long as the component, so a form sent twice creates one record. */
export function useNewId(): string {
  const [id] = useState(() => generateUuid());
  return id;
}
