// The rest is in app.json. Expo takes the version from package.json.
const tsx = require('tsx/cjs/api');

const { readCompanySettings } = tsx.require(
  './scripts/company-settings.ts',
  `${__dirname}/app.config.js`,
);

module.exports = ({ config, projectRoot }) => {
  const company = readCompanySettings(projectRoot);
  const name = company?.appName ?? config.name;
  return {
    ...config,
    name,
    // libs/device/build.ts reads these.
    extra: { serverUrl: company?.serverUrl, buildNumber: company?.buildNumber },
    ios: {
      ...config.ios,
      ...(company && {
        bundleIdentifier: company.iosBundleId,
        buildNumber: String(company.buildNumber),
      }),
      infoPlist: {
        NSCameraUsageDescription: `${name} uses the camera to photograph the receipts that you attach to your expenses.`,
        NSPhotoLibraryAddUsageDescription: `${name} adds a receipt photo to your library when you share it with Save Image.`,
        // iOS has one Info.plist for debug and release builds, so plain HTTP to the local
        // network, which a debug build needs for Metro, is off unless asked for.
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: process.env.LOCAL_NETWORK === '1',
        },
      },
    },
    android: {
      ...config.android,
      ...(company && { package: company.androidPackage, versionCode: company.buildNumber }),
    },
  };
};
