import { sendRequest } from './api-user';

/** A registered scale that posts over HTTP. */
export class TestScale {
  sensorId;

  constructor(
    readonly serverUrl,
    readonly serial,
    readonly secret,
    readonly pairingCode?,
  ) {}

  static async registerScale(serverUrl) {
    const { serial, secret, pairingCode } = (await sendRequest(serverUrl, 'POST', '/dev/sensors')).body;
    return new TestScale(serverUrl, serial, secret, pairingCode);
  }

  /** Registers a scale, and pairs it with a hive of `user`. */
  static async pairWithHive(user, hiveId) {
    const scale = await TestScale.registerScale(user.serverUrl);
    const { status, body } = await scale.requestPairing(user, hiveId);
    if (status !== 200) throw new Error(`Pairing failed: ${JSON.stringify(body)}`);
    scale.sensorId = body.id;
    return scale;
  }

  requestPairing(user, hiveId, pairingCode = this.pairingCode) {
    return user.sendRequest('POST', '/sensors/pair', { serial: this.serial, pairingCode, hiveId });
  }

  /** `body` is one reading or an array. */
  postReadings(body, secret = this.secret) {
    return sendRequest(this.serverUrl, 'POST', '/ingest', body, {
      'x-device-serial': this.serial,
      'x-device-secret': secret,
    });
  }
}
