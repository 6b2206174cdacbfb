import { failRequest } from '../../support/intercept-fetch';

const realFetch = globalThis.fetch;
const readRealTime = Date.now;

/** Replaces `fetch` and `Date.now`. Actions never overlap, so the clock can follow whichever side is running. */
export class FaultyNetwork {
  serverTime = readRealTime();
  /** The device whose code is running, or null for the server. */
  activeDevice = null;
  hasFaults = false;
  sentPushes = [];

  /** `runConcurrentAction` runs between a device's sending of a push and its arrival. */
  constructor(
    readonly random,
    readonly logEvent,
    readonly runConcurrentAction,
  ) {
    Date.now = () => this.serverTime + (this.activeDevice?.clockError ?? 0);
    globalThis.fetch = (url, options) => {
      const isFaulty = this.hasFaults && String(url).includes('/sync/');
      return this.runAs(null, () => (isFaulty ? this.sendWithFaults(url, options) : realFetch(url, options)));
    };
  }

  restoreGlobals() {
    Date.now = readRealTime;
    globalThis.fetch = realFetch;
  }

  async runAs(device, work) {
    const previousDevice = this.activeDevice;
    this.activeDevice = device;
    try {
      return await work();
    } finally {
      this.activeDevice = previousDevice;
    }
  }

  async sendWithFaults(url, options) {
    if (url.endsWith('/push')) {
      this.sentPushes.push([url, { ...options, signal: undefined }]);
      if (this.random.drawFraction() < 0.3) await this.runConcurrentAction();
    }
    const outcome = this.random.drawFraction();
    if (outcome >= 0.15) return realFetch(url, options);
    const isDelivered = outcome >= 0.05;
    if (isDelivered) await (await realFetch(url, options)).text();
    this.logEvent(isDelivered ? 'lostResponse' : 'lostRequest', new URL(url).pathname);
    return failRequest();
  }

  async replayPush() {
    if (this.sentPushes.length === 0) return;
    const index = this.random.drawInteger(0, this.sentPushes.length - 1);
    this.logEvent('replay', index);
    await (await realFetch(...this.sentPushes[index])).text();
  }
}
