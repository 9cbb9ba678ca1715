import type { AccessTokenSource } from '../../../src/api/client';
import type { PushClientMessage, PushServerMessage } from '../../../src/api/schema';

const PING_INTERVAL_MS = 25_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const REJECTED_TOKEN_CLOSE_CODES = [4401, 4403];

/** Calls `onChange` when the company's data may have changed, and returns an unsubscribe function. */
export function subscribeToChanges(
  tokenSource: AccessTokenSource,
  onChange: () => void,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: number | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function sendMessage(message: PushClientMessage): void {
    if (socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(message));
    }
  }

  function openSocket(): void {
    socket = new WebSocket(`${window.location.origin.replace(/^http/, 'ws')}/push`);
    socket.onopen = async () => {
      sendMessage({
        type: 'authenticate',
        accessToken: (await tokenSource.getAccessToken()) ?? '',
      });
    };
    socket.onmessage = event => {
      const { type }: PushServerMessage = JSON.parse(event.data);
      // `ready` covers the commits that happened while no socket was open.
      if (type === 'ready' || type === 'sync_required') {
        reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        onChange();
      }
    };
    socket.onclose = event => {
      if (REJECTED_TOKEN_CLOSE_CODES.includes(event.code)) {
        // A rejected refresh signs the user out; any other failure repeats at the next close.
        tokenSource.refreshAccessToken().catch(() => {});
      } else {
        // Behind a proxy that refuses WebSockets, the reconnection attempts then act as polling.
        onChange();
      }
      reconnectTimer = window.setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  const pingTimer = window.setInterval(() => sendMessage({ type: 'ping' }), PING_INTERVAL_MS);

  return () => {
    window.clearInterval(pingTimer);
    window.clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
