import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

/** `dropResponse` lets the server commit first. An object replaces the server's response. */
export type Fault = 'dropRequest' | 'dropResponse' | { status: number; body: string };

export const CAPTIVE_PORTAL_PAGE = { status: 200, body: '<h1>Sign in to Guest Wi-Fi</h1>' };

/** A loopback HTTP proxy between one phone and the test server. */
export class FaultProxy {
  /** Receives text such as `POST /outbox`. It can delay the request, and returns null to forward it. */
  chooseFault: (requestLine: string) => Fault | null | Promise<Fault | null> = () => null;
  readonly requestLines: string[] = [];
  private readonly server = createServer((incoming, outgoing) =>
    this.handleRequest(incoming, outgoing),
  );

  constructor(private readonly targetUrl: string) {}

  /** Resolves to the proxy's base URL. */
  async startProxy(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  stopProxy(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  private async handleRequest(incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
    const { method, url: path = '', headers } = incoming;
    const requestLine = `${method} ${path.split('?')[0]}`;
    this.requestLines.push(requestLine);

    const fault = await this.chooseFault(requestLine);
    if (fault === 'dropRequest') {
      outgoing.destroy();
      return;
    }
    if (fault !== null && fault !== 'dropResponse') {
      outgoing.writeHead(fault.status).end(fault.body);
      return;
    }

    const forwarded = request(this.targetUrl, { method, path, headers }, response => {
      if (fault === 'dropResponse') {
        outgoing.destroy();
      } else {
        response.pipe(outgoing.writeHead(response.statusCode!, response.headers));
      }
    });
    forwarded.on('error', () => outgoing.destroy());
    outgoing.on('close', () => forwarded.destroy());
    incoming.pipe(forwarded);
  }
}
