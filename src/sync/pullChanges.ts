import { getApiError } from '../api/errors';
import type { SyncPage } from '../api/schema';
import { fetchSyncPage } from '../api/sync';
import { pageReceived } from '../redux/actions';
import { clockOffsetMeasured } from '../redux/device/slice';
import { selectUploads } from '../redux/photos/selectors';
import { uploadsRemoved } from '../redux/photos/slice';
import { receiveRecords } from './receiveRecords';
import type { SessionContext } from './session';

/** Fetches pages until the cache has caught up with the server. */
export async function pullChanges(context: SessionContext): Promise<void> {
  const { store } = context;
  const finishedUploads = selectUploads(store.getState()).filter(
    upload => upload.uploadState === 'done',
  );

  let page: SyncPage;
  do {
    page = await pullNextPage(context);
  } while (page.hasMore);

  store.dispatch(uploadsRemoved(finishedUploads.map(upload => upload.id)));
}

async function pullNextPage(context: SessionContext): Promise<SyncPage> {
  try {
    return await pullPage(context, context.store.getState().sync.cursor);
  } catch (error) {
    if (getApiError(error)?.code === 'cursor_expired') {
      return pullPage(context, null);
    }
    throw error;
  }
}

async function pullPage(context: SessionContext, cursor: string | null): Promise<SyncPage> {
  const { client, store, services } = context;
  const requestTime = services.clock.getTime();
  const page = await fetchSyncPage(client, cursor);
  const responseTime = services.clock.getTime();

  // The server read its clock at some moment between the request and the response.
  const serverTime = Date.parse(page.serverTime);
  store.dispatch(
    clockOffsetMeasured({ minimum: serverTime - responseTime, maximum: serverTime - requestTime }),
  );
  receiveRecords(context, pageReceived({ page, isFirstPage: cursor === null }));
  return page;
}
