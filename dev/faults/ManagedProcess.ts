import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import { waitForCondition } from './waitForCondition';

interface Options extends Pick<SpawnOptions, 'cwd' | 'env' | 'uid' | 'gid'> {
  command: string;
  args: string[];
  logPath: string;
  isReady(): Promise<boolean>;
}

/** A child process that can be stopped and started again. It does not outlive this process. */
export class ManagedProcess {
  private child: ChildProcess | null = null;

  constructor(private readonly options: Options) {
    process.once('exit', () => this.sendSignal('SIGKILL'));
  }

  async startProcess(): Promise<void> {
    const { command, args, logPath, isReady, ...spawnOptions } = this.options;
    const logFile = openSync(logPath, 'a');
    this.child = spawn(command, args, { ...spawnOptions, stdio: ['ignore', logFile, logFile] });
    closeSync(logFile);
    this.child.once('exit', () => {
      this.child = null;
    });
    await waitForCondition(`${command} to start`, () => {
      if (this.child === null) {
        throw new Error(`${command} exited at startup; see ${logPath}`);
      }
      return isReady();
    });
  }

  sendSignal(signal: NodeJS.Signals): void {
    this.child?.kill(signal);
  }

  async stopProcess(signal: NodeJS.Signals): Promise<void> {
    if (this.child) {
      this.child.kill(signal);
      await once(this.child, 'exit');
    }
  }
}
