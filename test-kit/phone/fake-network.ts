// NetInfo, and the native module below React Native's own XMLHttpRequest, over real HTTP.
import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';

import { Platform } from 'react-native';

import { device } from './device';
import { pathOf } from './fake-storage';

const BOUNDARY = 'phone-boundary';
const REDIRECTS = [301, 302, 303, 307, 308];

const events = new EventEmitter().setMaxListeners(0);
let lastId = 0;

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

function encode(headers, data) {
  if (!data?.getParts) return { headers, body: data ? Buffer.from(data) : undefined };
  // Android builds the body from this header, and fails on a type that is not multipart.
  if (!/^multipart\/form-data$|^$/.test(headers['content-type'] ?? '')) {
    throw new Error('multipart != application/json');
  }
  const type = `multipart/form-data; boundary=${BOUNDARY}`;
  return { headers: { ...headers, 'content-type': type }, body: multipartOf(data) };
}

/** Redirects are followed unasked, and iOS drops the token on the way. */
async function fetchLastReply({ method, url, headers, body }, call) {
  const outgoing = request(url, { method, headers, agent: false });
  outgoing.on('error', call.end);
  call.hangUp = () => outgoing.destroy();
  outgoing.end(body);
  const [response] = await once(outgoing, 'response');
  const {
    statusCode: status,
    headers: { location },
  } = response;
  if (!REDIRECTS.includes(status) || !location) return { response, url };

  response.resume();
  const next = { method, url: new URL(location, url).href, headers: { ...headers }, body };
  if (Platform.OS === 'ios') delete next.headers.authorization;
  if (status < 307) Object.assign(next, { method: 'GET', body: undefined });
  return fetchLastReply(next, call);
}

async function exchange({ method, url, headers, data, isIncremental }, call) {
  const isAndroid = Platform.OS === 'android';
  // Android 15 refuses a hidden app's calls, and iOS suspends the app.
  if (!device.isConnected || device.appState === 'background') {
    throw new Error('Unable to resolve host');
  }
  const encoded = encode(headers, data);
  const size = encoded.body?.length;
  // Android counts each byte twice.
  for (const share of size ? [0.5, 1, ...(isAndroid ? [2] : [])] : []) {
    call.emit('didSendNetworkData', Math.round(share * size), size);
  }
  const { response, url: lastUrl } = await fetchLastReply({ method, url, ...encoded }, call);
  call.record.status = response.statusCode;
  call.emit('didReceiveNetworkResponse', response.statusCode, response.headers, lastUrl);

  const total = Number(response.headers['content-length'] ?? -1);
  let text = '';
  for await (const chunk of response.setEncoding('utf8')) {
    text += chunk;
    const loaded = (call.record.receivedBytes += Buffer.byteLength(chunk));
    // Android reads its count once, before the first byte.
    if (isIncremental)
      call.emit('didReceiveNetworkIncrementalData', chunk, isAndroid ? 0 : loaded, total);
  }
  if (!isIncremental) call.emit('didReceiveNetworkData', text);
}

export const networking = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  sendRequest(method, _name, url, headers, data, _type, isIncremental, _timeout, onCreated) {
    const id = (lastId += 1);
    const { openCalls } = device;
    const call = {
      record: { method, path: new URL(url).pathname, status: null, receivedBytes: 0 },
      hangUp: () => undefined,
      emit: (name, ...details) => events.emit(name, [id, ...details]),
      end(error) {
        if (!openCalls.delete(id)) return;
        call.hangUp();
        call.emit('didCompleteNetworkResponse', error?.message ?? '', false);
      },
    };
    openCalls.set(id, call);
    device.calls.push(call.record);
    onCreated(id);
    setImmediate(() => {
      if (!openCalls.has(id)) return;
      exchange({ method, url, headers, data, isIncremental }, call).then(
        () => call.end(),
        call.end,
      );
    });
  },
  abortRequest(id) {
    device.openCalls.get(id)?.hangUp();
    device.openCalls.delete(id);
  },
};

export function cutOffCalls() {
  for (const call of device.openCalls.values()) call.end(new Error('The connection was lost'));
}

/** It knows only what the system last told it, and `refresh` repeats that. */
export const netInfo = {
  configure: (settings) => (netInfo.settings = settings),
  tell() {
    const state = { isConnected: device.isReportedConnected };
    device.connectionListeners.forEach((listener) => listener(state));
    return state;
  },
  refresh: async () => netInfo.tell(),
  addEventListener(listener) {
    const { connectionListeners } = device;
    connectionListeners.add(listener);
    listener({ isConnected: device.isReportedConnected });
    return () => connectionListeners.delete(listener);
  },
};
