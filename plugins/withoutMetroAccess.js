const { withAppBuildGradle, withInfoPlist } = require('expo/config-plugins');

/** A debug build loads its JavaScript from Metro, so without INTERNET it would install but never start. */
const DEBUG_BUILD_GUARD = `
tasks.matching { it.name == 'preDebugBuild' }.configureEach {
    doFirst {
        throw new GradleException('A debug build needs the INTERNET permission, which only APP_VARIANT=development has. Run "npm run android" for the release build, or see docs/tablet-build.md.')
    }
}
`;

/** Removes the iOS local network keys that expo-dev-client adds, and makes an Android debug build fail early. */
module.exports = function withoutMetroAccess(config) {
  const guardedConfig = withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(DEBUG_BUILD_GUARD)) modConfig.modResults.contents += DEBUG_BUILD_GUARD;
    return modConfig;
  });
  return withInfoPlist(guardedConfig, (modConfig) => {
    delete modConfig.modResults.NSBonjourServices;
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    return modConfig;
  });
};
