// @expo/dom-webview and the files that it is served. Expo's own wrapper runs for real, and the
// page inside is played from here, over the same JSON messages.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { Component } from 'react';
import { Platform, View } from 'react-native';

import { PART_BYTES, pullFile, START_JOB } from '@/libs/device/scanner-bridge';

import { device } from './device';
import { pathOf } from './fake-storage';

const FILES = ['worker', 'runtime', 'detector', 'recogniser', 'alphabet'];

export const NOTHING_FOUND = { crop: null, isLegible: true, lines: [], needsCloserLook: false };

const newWebViews = () => ({
  /** Every web view that was mounted, oldest first. */
  all: [],
  isLinked: true,
  /** These play the worker. They may throw, or never settle. */
  start: async () => undefined,
  perform: async (_task, _jpegs) => NOTHING_FOUND,
  /** Plays the canvas. Its answers are those of `DrawAnswer`, with a JPEG as base64. */
  draw: async (_task, _bytes) => ({ flaw: 'damaged', causeName: 'Error' }),
});

export const webViews = newWebViews();

beforeEach(() => {
  Object.assign(webViews, newWebViews());
  if (Platform.OS === 'ios') jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.4');
});

class WebView extends Component {
  isAlive = true;
  /** The size of each file that the page has pulled. */
  pulled = {};
  calls = new Map();
  callCount = 0;
  jobId = null;

  componentDidMount() {
    webViews.all.push(this);
    // Whatever is injected before the page has loaded is lost.
    this.loading = setImmediate(() => {
      this.ready = this.load();
      this.take(this.props.injectedJavaScriptObject.initialProps);
      this.post('$$dom_ready', null);
    });
  }

  componentWillUnmount() {
    this.isAlive = false;
    clearImmediate(this.loading);
  }

  /** The system ends the web view's process. */
  kill() {
    this.isAlive = false;
    const event = Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone';
    this.props[event]({ nativeEvent: {} });
  }

  post(type, data) {
    const nativeEvent = { data: JSON.stringify({ type, data }) };
    setImmediate(() => this.isAlive && this.props.onMessage({ nativeEvent }));
  }

  injectJavaScript(script) {
    if (!this.isAlive || !this.ready) return;
    const { type, data } = JSON.parse(script.match(/"\$\$dom_event",(.*)\)\);/)[1]).detail;
    if (type === '$$props') this.take(data);
    else this.calls.get(data.uid)(data);
  }

  call(actionId, ...args) {
    const uid = ++this.callCount;
    this.post('$$native_action', { uid, actionId, args });
    return new Promise((resolve, reject) =>
      this.calls.set(uid, ({ error, result }) => (error ? reject(error) : resolve(result))),
    );
  }

  pull = async (file) => Buffer.from(await pullFile((...at) => this.call('readPart', ...at), file));

  get isDrawing() {
    return this.props.injectedJavaScriptObject.initialProps.props.role === 'drawing';
  }

  async load() {
    if (this.isDrawing) return;
    await webViews.start();
    for (const file of FILES) this.pulled[file] = (await this.pull(file)).length;
  }

  async take({ props: { job } }) {
    const jobId = job?.id ?? START_JOB;
    if (jobId === this.jobId) return;
    this.jobId = jobId;
    try {
      await this.ready;
      const jpegs = Array.from({ length: job?.jpegCount ?? 0 }, (_, nth) => this.pull(nth));
      const files = await Promise.all(jpegs);
      const answer =
        job &&
        (await (this.isDrawing
          ? webViews.draw(job.task, files[0])
          : webViews.perform(job.task, files)));
      void this.call('onReply', jobId, { answer });
    } catch ({ kind = 'failed', message }) {
      void this.call('onReply', jobId, { failure: { kind, message } });
    }
  }

  render() {
    if (!webViews.isLinked) throw new Error('Cannot find native view');
    return <View testID="scanner-web-view" />;
  }
}

/** The runtime ends exactly where a part does. */
export const SCANNER_FILE_SIZES = {
  ...Object.fromEntries(FILES.map((file) => [file, 100])),
  runtime: PART_BYTES,
};

const mockModules = {
  webView: { WebView },
  assets: { scannerAssets: () => Object.fromEntries(FILES.map((it) => [it, `asset:///${it}`])) },
  /** Android unpacks an asset into the cache. */
  async downloadAsync(uri) {
    const path = join(device.container, 'cache', basename(uri));
    mkdirSync(join(device.container, 'cache'), { recursive: true });
    writeFileSync(path, Buffer.alloc(SCANNER_FILE_SIZES[basename(uri)] ?? 0));
    return `file://${path}`;
  },
  async readAsStringAsync(uri, { encoding, position, length }) {
    if (!existsSync(pathOf(uri))) throw new Error('File does not exist');
    return readFileSync(pathOf(uri))
      .subarray(position, position + length)
      .toString(encoding);
  },
};

jest.mock('@expo/dom-webview', () => mockModules.webView);
jest.mock('expo/src/dom/base', () => ({ getBaseURL: () => 'www.bundle' }));
jest.mock('@/libs/device/scanner-assets', () => mockModules.assets);
jest.mock('../../node_modules/expo-asset/build/ExpoAsset', () => ({
  downloadAsync: (uri) => mockModules.downloadAsync(uri),
}));
jest.mock('expo-file-system/legacy', () => ({ readAsStringAsync: mockModules.readAsStringAsync }));
