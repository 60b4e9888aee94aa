// Proves what can be proved of the phone builds without a phone or either platform's SDK.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from './expo';
import { filesAt } from './files';

const HERMES_SIGNATURE = 'c61fbc03c103191f';

function checkBundles(folder: string): void {
  // Hermes's compiler for Linux is built for x64 only.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  runExpo([
    'export',
    ...platforms,
    '--output-dir',
    folder,
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ]);

  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  const megabytes = (...paths: string[]): string =>
    (paths.reduce((sum, path) => sum + statSync(join(folder, path)).size, 0) / 1e6).toFixed(2);
  for (const platform of ['ios', 'android']) {
    const { bundle, assets }: { bundle: string; assets: { path: string }[] } =
      fileMetadata[platform];
    if (hasCompiler) {
      assert.equal(readFileSync(join(folder, bundle)).toString('hex', 0, 8), HERMES_SIGNATURE);
    }
    const assetSize = megabytes(...assets.map(({ path }) => path));
    console.log(`${platform}: bundle ${megabytes(bundle)} MB, assets ${assetSize} MB`);
  }
}

function checkIos(project: string): void {
  const plist = readFileSync(join(project, 'Expenses/Info.plist'), 'utf8').replace(/>\s+</g, '><');
  assert.doesNotMatch(plist, /Landscape/);
  assert.match(plist, /<string>UIInterfaceOrientationPortrait<\/string>/);
  assert.match(plist, /UIRequiresFullScreen<\/key><true\/>/);
  assert.match(plist, /CFBundleDisplayName<\/key><string>Expenses</);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key><false\/>/);
  assert.doesNotMatch(plist, /NSAllowsLocalNetworking<\/key><true\/>|NSExceptionDomains/);
  assert.match(plist, /NSCameraUsageDescription<\/key><string>[^<]*photograph the receipts/);
  // Without the second, Save Image in the share sheet crashes the app.
  assert.deepEqual(plist.match(/\w+UsageDescription/g)?.sort(), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);

  // Built with Xcode 27, an app without scenes crashes at launch.
  assert.match(plist, /UIApplicationSceneManifest.*<string>EXExpoAppSceneDelegate</);
  const appDelegate = readFileSync(join(project, 'Expenses/AppDelegate.swift'), 'utf8');
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /UIWindow\(|startReactNative/);

  const images = filesAt(join(project, 'Expenses/Images.xcassets')).join();
  assert.match(images, /AppIcon\.appiconset.[^,]*\.png/);
  assert.match(images, /SplashScreenLogo/);
}

async function checkAndroid(project: string): Promise<void> {
  const main = join(project, 'app/src/main');
  const { Manifest } = AndroidConfig;
  const file = await Manifest.readAndroidManifestAsync(join(main, 'AndroidManifest.xml'));
  const permissions = (file.manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const named = (isRemoved: boolean): string[] =>
    permissions
      .filter((permission) => (permission['tools:node'] === 'remove') === isRemoved)
      .map((permission) => permission['android:name'].replace('android.permission.', ''))
      .sort();
  assert.deepEqual(named(false), ['CAMERA', 'INTERNET', 'VIBRATE']);
  // Libraries' manifests ask for these, so it is not enough that the app's own does not.
  for (const blocked of ['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']) {
    assert.ok(named(true).includes(blocked), `${blocked} is not blocked`);
  }

  const application = Manifest.getMainApplicationOrThrow(file).$;
  assert.equal(application['android:allowBackup'], 'false');
  assert.notEqual(application['android:usesCleartextTraffic'], 'true');
  assert.equal(Manifest.getMainActivityOrThrow(file).$['android:screenOrientation'], 'portrait');
  assert.match(readFileSync(join(main, 'res/values/strings.xml'), 'utf8'), /"app_name">Expenses</);
  assert.match(filesAt(join(main, 'res')).join(), /splashscreen_logo[^]*ic_launcher_foreground/);
}

/** Kotlin cannot be compiled here, so what the plugin calls is looked up in React Native's source. */
function checkAndroidHttp(project: string): void {
  const sources = filesAt(join(project, 'app/src/main/java'));
  const path = sources.find((file) => file.endsWith('MainApplication.kt'));
  assert.ok(path, 'There is no MainApplication.kt');
  assert.match(
    readFileSync(path, 'utf8'),
    /super\.onCreate\(\)[^]*setOkHttpClientFactory \{[^}]*listOf\(okhttp3\.Protocol\.HTTP_1_1\)[^}]*ConnectionPool\([^]*loadReactNative\(this\)/,
  );

  const read = (file: string): string =>
    readFileSync(join('node_modules/react-native/ReactAndroid', file), 'utf8');
  const network = 'src/main/java/com/facebook/react/modules/network';
  const provider = read(`${network}/OkHttpClientProvider.kt`);
  assert.match(provider, /public fun setOkHttpClientFactory\(factory: OkHttpClientFactory\??\)/);
  assert.match(provider, /public fun createClientBuilder\(\): OkHttpClient\.Builder/);
  assert.match(read(`${network}/OkHttpClientFactory.kt`), /public fun interface/);
  assert.match(read(`${network}/NetworkingModule.kt`), /OkHttpClientProvider\.createClient\(/);
  // `api` puts OkHttp on the app's compile classpath.
  assert.match(read('build.gradle.kts'), /api\(libs\.okhttp3\)/);
}

async function checkNative(scratch: string): Promise<void> {
  if (!process.argv.includes('--no-bundles')) checkBundles(resolve('.cache/native-bundles'));

  // Prebuild rewrites package.json, so it works on a copy.
  for (const path of ['app.json', 'app.config.js', 'package.json', 'assets', 'plugins']) {
    cpSync(path, join(scratch, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], scratch);
  checkIos(join(scratch, 'ios'));
  await checkAndroid(join(scratch, 'android'));
  checkAndroidHttp(join(scratch, 'android'));
  console.log('The native configuration is as it should be.');
}

const scratch = mkdtempSync(join(tmpdir(), 'expenses-native-'));
void checkNative(scratch).finally(() => rmSync(scratch, { recursive: true }));
