import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { SMTPServer } from 'smtp-server';

/** Returns the server variables that send mail to a sink on `port`. */
export function getMailEnvironment(port: number): Record<string, string> {
  return {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(port),
    SMTP_TLS: 'none',
    SMTP_FROM: 'office@wrenchline.example',
  };
}

/** Accepts mail on loopback and saves each message in `outputDirectory`. Resolves to a stop function. */
export async function startMailSink(
  port: number,
  outputDirectory: string,
): Promise<() => Promise<void>> {
  mkdirSync(outputDirectory, { recursive: true });
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      pipeline(
        stream,
        createWriteStream(join(outputDirectory, `${Date.now()}-${randomUUID()}.eml`)),
        callback,
      );
    },
  });
  await new Promise<void>(resolve => server.listen(port, '127.0.0.1', resolve));
  // A sender that is killed resets its connection.
  server.on('error', error => console.error(`mail sink: ${error.message}`));
  return () => new Promise(resolve => server.close(resolve));
}
