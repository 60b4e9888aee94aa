// Proves what can be proved of the phone builds without a phone or either platform's SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { version } from '@/package.json';

import { OFFLINE_ENV, runExpo } from './expo';
import { filesAt } from './files';

const HERMES_SIGNATURE = 'c61fbc03c103191f';
// What prebuild reads. It rewrites package.json, so it works on a copy.
const CONFIG_FILES = [
  'plugins',
  ...['app.json', 'app.config.js', 'package.json', 'assets'],
  ...['scripts/company-settings.ts', 'libs/rules/server-url.ts'],
];
// Xcode and Gradle run this, to write the config that the app reads on a phone.
const EMBED_CONFIG = resolve('node_modules/expo-constants/scripts/getAppConfig.js');
const USUAL_FILE_ONLY = { COMPANY_SETTINGS: '' };

type Build = {
  settingsFile?: string;
  name: string;
  id: string;
  number: number;
  serverUrl?: string;
};
const BUILDS: Build[] = [
  { name: 'Expenses', id: 'com.example.expenses', number: 1 },
  {
    settingsFile: 'company.example.json',
    name: 'Example Travel',
    id: 'com.example.travel',
    number: 2,
    serverUrl: 'https://ap.example.com/api/v1',
  },
];

function assertHolds(text: string, ...parts: string[]): void {
  for (const part of parts) assert.ok(text.includes(part), `${part} is missing`);
}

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

function checkIos(project: string, { name, id, number }: Build): void {
  const target = join(project, name.replaceAll(' ', ''));
  const plist = readFileSync(join(target, 'Info.plist'), 'utf8').replace(/>\s+</g, '><');
  assert.doesNotMatch(plist, /Landscape/);
  assert.match(plist, /<string>UIInterfaceOrientationPortrait<\/string>/);
  assert.match(plist, /UIRequiresFullScreen<\/key><true\/>/);
  assertHolds(
    plist,
    `CFBundleDisplayName</key><string>${name}<`,
    `CFBundleShortVersionString</key><string>${version}<`,
    `CFBundleVersion</key><string>${number}<`,
    `NSCameraUsageDescription</key><string>${name} uses the camera to photograph the receipts`,
  );
  const xcodeProject = readFileSync(`${target}.xcodeproj/project.pbxproj`, 'utf8');
  assertHolds(xcodeProject.replaceAll('"', ''), `PRODUCT_BUNDLE_IDENTIFIER = ${id};`);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key><false\/>/);
  assert.doesNotMatch(plist, /NSAllowsLocalNetworking<\/key><true\/>|NSExceptionDomains/);
  // Without the second, Save Image in the share sheet crashes the app.
  assert.deepEqual(plist.match(/\w+UsageDescription/g)?.sort(), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);

  // Built with Xcode 27, an app without scenes crashes at launch.
  assert.match(plist, /UIApplicationSceneManifest.*<string>EXExpoAppSceneDelegate</);
  const appDelegate = readFileSync(join(target, 'AppDelegate.swift'), 'utf8');
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /UIWindow\(|startReactNative/);

  const images = filesAt(join(target, 'Images.xcassets')).join();
  assert.match(images, /AppIcon\.appiconset.[^,]*\.png/);
  assert.match(images, /SplashScreenLogo/);
}

async function checkAndroid(project: string, { name, id, number }: Build): Promise<void> {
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
  assertHolds(readFileSync(join(main, 'res/values/strings.xml'), 'utf8'), `"app_name">${name}<`);
  assertHolds(
    readFileSync(join(project, 'app/build.gradle'), 'utf8'),
    ...[`applicationId '${id}'`, `versionCode ${number}\n`, `versionName "${version}"`],
  );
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

function checkEmbeddedConfig(folder: string, { name, serverUrl }: Build): void {
  execFileSync(process.execPath, [EMBED_CONFIG, folder, folder], {
    env: { ...OFFLINE_ENV, ...USUAL_FILE_ONLY, NODE_ENV: 'production' },
  });
  const config = JSON.parse(readFileSync(join(folder, 'app.config'), 'utf8'));
  assert.deepEqual([config.name, config.extra.serverUrl], [name, serverUrl]);
}

async function checkProjects(folder: string, build: Build): Promise<void> {
  for (const path of CONFIG_FILES) cpSync(path, join(folder, path), { recursive: true });
  if (build.settingsFile) cpSync(build.settingsFile, join(folder, 'company.json'));
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], folder, USUAL_FILE_ONLY);
  checkIos(join(folder, 'ios'), build);
  await checkAndroid(join(folder, 'android'), build);
  checkAndroidHttp(join(folder, 'android'));
  checkEmbeddedConfig(folder, build);
}

async function checkNative(scratch: string): Promise<void> {
  for (const build of BUILDS) await checkProjects(join(scratch, build.id), build);
  console.log('The native configuration is as it should be, with a company’s settings too.');
  if (!process.argv.includes('--no-bundles')) checkBundles(resolve('.cache/native-bundles'));
}

const scratch = mkdtempSync(join(tmpdir(), 'expenses-native-'));
void checkNative(scratch).finally(() => rmSync(scratch, { recursive: true }));
