import type { PushServerMessage } from '../api/schema';
import { ListenerSet } from './ListenerSet';
import type { PermissionStatus } from './PermissionStatus';
import { PushConnection } from './PushConnection';
import type { PushCredentials, PushGateway, PushMessage } from './PushGateway';

interface Options {
  /** An absolute http or https URL. */
  apiBaseUrl: string;
  WebSocket: new (url: string) => WebSocket;
  requestPermission(): Promise<PermissionStatus>;
}

export class WebSocketPushGateway implements PushGateway {
  private readonly handlers = new ListenerSet<PushMessage, Promise<void>>();
  private connection: PushConnection | null = null;
  private token: string | null = null;

  constructor(private readonly options: Options) {}

  connect(credentials: PushCredentials): () => void {
    const url = `${this.options.apiBaseUrl.replace(/^http/, 'ws')}/push`;
    const connection: PushConnection = new PushConnection(
      () => new this.options.WebSocket(url),
      credentials,
      message => this.handleMessage(connection, message),
    );
    this.connection = connection;
    connection.open();
    return () => connection.close();
  }

  register(token: string): void {
    this.token = token;
    this.connection?.sendMessage({ type: 'register', token });
  }

  onMessage(handler: (message: PushMessage) => Promise<void>): () => void {
    return this.handlers.addListener(handler);
  }

  requestPermission(): Promise<PermissionStatus> {
    return this.options.requestPermission();
  }

  private async handleMessage(
    connection: PushConnection,
    { type, notification }: PushServerMessage,
  ): Promise<void> {
    if (type === 'ready' && this.token !== null) {
      this.register(this.token);
    }
    // The server does not repeat a sync_required that was sent while the socket was down.
    if (type === 'ready' || type === 'sync_required') {
      await this.deliverMessage({ type: 'sync_required' });
    }
    // An unacknowledged notification is delivered again on the next connection, or by email.
    if (notification && (await this.deliverMessage({ type: 'notification', notification }))) {
      connection.sendMessage({ type: 'acknowledge', notificationId: notification.id });
    }
  }

  /** Resolves to true when `message` had a handler and every handler resolved. */
  private async deliverMessage(message: PushMessage): Promise<boolean> {
    const results = await Promise.allSettled(this.handlers.notifyListeners(message));
    return results.length > 0 && results.every(result => result.status === 'fulfilled');
  }
}
