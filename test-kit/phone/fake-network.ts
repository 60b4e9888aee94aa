// React Native's XMLHttpRequest and NetInfo, over real HTTP.
import { readFileSync } from 'node:fs';
import { request } from 'node:http';

import { device } from './device';
import { pathOf } from './fake-storage';

const BOUNDARY = 'phone-boundary';

/** As the native layer does it: each part's `uri` is read from disk. */
const multipartOf = (form) =>
  Buffer.concat([
    ...form.getParts().flatMap(({ headers, uri }) => {
      const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
      const head = Buffer.from(`--${BOUNDARY}\r\n${lines.join('')}\r\n`);
      return [head, readFileSync(pathOf(uri)), Buffer.from('\r\n')];
    }),
    Buffer.from(`--${BOUNDARY}--\r\n`),
  ]);

export class PhoneXhr {
  onloadend = null;
  upload = { addEventListener: () => undefined, removeEventListener: () => undefined };
  headers = {};
  open = (method, url) => Object.assign(this, { method, url });
  setRequestHeader = (name, value) => (this.headers[name.toLowerCase()] = value);
  getAllResponseHeaders = () => '';
  abort = () => this.outgoing?.destroy();

  send(body) {
    if (!device.isConnected) return void setImmediate(() => this.onerror({}));
    if (body?.getParts) {
      // Android builds the body from this header, and fails on a type that is not multipart.
      if (!/^multipart\/form-data$|^$/.test(this.headers['content-type'] ?? '')) {
        return void setImmediate(() => this.onerror({}));
      }
      this.headers['content-type'] = `multipart/form-data; boundary=${BOUNDARY}`;
    }
    const options = { method: this.method, headers: this.headers, agent: false };
    this.outgoing = request(this.url, options, async (response) => {
      try {
        this.responseText = Buffer.concat(await response.toArray()).toString();
      } catch {
        return this.onerror({});
      }
      this.status = response.statusCode;
      this.onloadend();
    });
    this.outgoing.on('error', () => this.onerror({}));
    this.outgoing.end(body?.getParts ? multipartOf(body) : body);
  }
}

export const netInfo = {
  configure: (settings) => (netInfo.settings = settings),
  refresh: async () => ({ isConnected: device.isConnected }),
  addEventListener(listener) {
    const { connectionListeners } = device;
    connectionListeners.add(listener);
    listener({ isConnected: device.isConnected });
    return () => connectionListeners.delete(listener);
  },
};
