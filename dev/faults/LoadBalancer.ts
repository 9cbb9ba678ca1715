import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Spreads TCP connections over loopback ports in turn. It has no health check, so clients see every failure. */
export class LoadBalancer {
  private excludedPort: number | null = null;
  private connectionCount = 0;
  private readonly portsByClient = new Map<Socket, number>();
  private readonly server = createServer({ noDelay: true }, client => this.forwardClient(client));

  constructor(private readonly ports: number[]) {}

  /** Resolves to the base URL. */
  async startListening(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  /** Closes the connections to `port` and opens no new ones. Null ends the exclusion. */
  excludePort(port: number | null): void {
    this.excludedPort = port;
    for (const [client, clientPort] of this.portsByClient) {
      if (clientPort === port) {
        client.destroy();
      }
    }
  }

  private forwardClient(client: Socket): void {
    const ports = this.ports.filter(port => port !== this.excludedPort);
    const port = ports[this.connectionCount++ % ports.length];
    const upstream = connect({ host: '127.0.0.1', port, noDelay: true });
    this.portsByClient.set(client, port);
    pipeline(client, upstream, client, () => this.portsByClient.delete(client));
  }
}
