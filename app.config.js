// The rest is in app.json. iOS has one Info.plist for debug and release builds, so plain HTTP to
// the local network, which a debug build needs for Metro, is off unless asked for.
module.exports = ({ config }) => ({
  ...config,
  ios: {
    ...config.ios,
    infoPlist: {
      ...config.ios.infoPlist,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: process.env.LOCAL_NETWORK === '1',
      },
    },
  },
});
