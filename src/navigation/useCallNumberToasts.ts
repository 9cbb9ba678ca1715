import { useEffect } from 'react';
import { useToast } from '../components/ui';
import { useNotices } from '../hooks';

/** Confirms each call that the user created once the server has numbered it. */
export function useCallNumberToasts(): void {
  const { notices, dismissNotice } = useNotices();
  const showToast = useToast();

  useEffect(() => {
    const numberNotices = notices.filter(notice => notice.kind === 'callNumbered');
    if (numberNotices.length > 0) {
      showToast(numberNotices.map(notice => notice.title).join('\n'));
      numberNotices.forEach(notice => dismissNotice(notice.id));
    }
  }, [notices, dismissNotice, showToast]);
}
