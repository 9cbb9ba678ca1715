/** Android's foreground service, which keeps JavaScript timers and the push socket running in the background. */
export interface BackgroundService {
  isSupported: boolean;
  startService(): Promise<void>;
  stopService(): Promise<void>;
}
