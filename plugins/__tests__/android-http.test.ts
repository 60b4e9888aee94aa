import { addClientFactory } from '../android-http';

const onCreate = (...lines) => ['override fun onCreate() {', ...lines, '}'].join('\n');

test('a second prebuild changes nothing', () => {
  const once = addClientFactory(onCreate('super.onCreate()', 'loadReactNative(this)'));
  expect(once).toMatch(/super\.onCreate\(\)[^]*HTTP_1_1[^]*loadReactNative/);
  expect(addClientFactory(once)).toBe(once);
});

test.each([
  [/Failed to match/, ['super.onCreate();', 'loadReactNative(this);']],
  [/before loadReactNative/, ['loadReactNative(this)', 'super.onCreate()']],
  [/already sets/, ['super.onCreate()', 'setOkHttpClientFactory(own)', 'loadReactNative(this)']],
])('another template stops the build: %s', (message, lines) => {
  expect(() => addClientFactory(onCreate(...lines))).toThrow(message);
});
