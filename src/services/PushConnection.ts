import type { PushClientMessage, PushServerMessage } from '../api/schema';
import type { PushCredentials } from './PushGateway';

const PING_INTERVAL_MS = 25_000;
const REPLY_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 20_000;
const REJECTED_CREDENTIALS_CLOSE_CODES = [4401, 4403];

/** One authenticated WebSocket to `GET /push`, which is reopened after every failure until `close`. */
export class PushConnection {
  private socket: WebSocket | null = null;
  private isReady = false;
  private isClosed = false;
  private failureCount = 0;
  private pingTimer?: ReturnType<typeof setInterval>;
  private replyTimer?: ReturnType<typeof setTimeout>;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly createSocket: () => WebSocket,
    private readonly credentials: PushCredentials,
    private readonly onMessage: (message: PushServerMessage) => void,
  ) {}

  async open(): Promise<void> {
    const accessToken = await this.credentials.getAccessToken().catch(() => null);
    if (this.isClosed) {
      return;
    }
    if (accessToken === null) {
      this.scheduleReconnect();
      return;
    }
    const socket = this.createSocket();
    socket.onopen = () => this.writeMessage({ type: 'authenticate', accessToken });
    socket.onmessage = event => this.handleMessage(JSON.parse(event.data));
    socket.onclose = event => this.handleClose(event.code);
    // A close event follows every error event.
    socket.onerror = () => {};
    this.socket = socket;
    this.startReplyTimer();
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    this.discardSocket();
  }

  /** Drops `message` unless the socket is authenticated. */
  sendMessage(message: PushClientMessage): void {
    if (this.isReady) {
      this.writeMessage(message);
    }
  }

  private writeMessage(message: PushClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private handleMessage(message: PushServerMessage): void {
    clearTimeout(this.replyTimer);
    if (message.type === 'ready') {
      this.isReady = true;
      this.failureCount = 0;
      // Android's WebSocket has no read timeout, so only an unanswered ping reveals a lost connection.
      this.pingTimer = setInterval(() => {
        this.sendMessage({ type: 'ping' });
        this.startReplyTimer();
      }, PING_INTERVAL_MS);
    }
    this.onMessage(message);
  }

  private startReplyTimer(): void {
    this.replyTimer = setTimeout(() => this.handleClose(), REPLY_TIMEOUT_MS);
  }

  private async handleClose(closeCode = 0): Promise<void> {
    this.discardSocket();
    if (REJECTED_CREDENTIALS_CLOSE_CODES.includes(closeCode)) {
      // A rejected refresh ends the session, which calls `close`. Any other failure is retried.
      await this.credentials.refreshAccessToken().catch(() => {});
    }
    if (!this.isClosed) {
      this.scheduleReconnect();
    }
  }

  private scheduleReconnect(): void {
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    const jitterFactor = 0.5 + Math.random() / 2;
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.open(), delayMs * jitterFactor);
  }

  private discardSocket(): void {
    clearInterval(this.pingTimer);
    clearTimeout(this.replyTimer);
    this.isReady = false;
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }
}
