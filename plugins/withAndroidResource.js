const { cpSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Copies `resourcePath` from plugins/resources to the same path in the Android project's res directory. */
module.exports = function withAndroidResource(config, resourcePath) {
  function copyResource(modConfig) {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    cpSync(
      path.join(projectRoot, 'plugins/resources', resourcePath),
      path.join(platformProjectRoot, 'app/src/main/res', resourcePath),
    );
    return modConfig;
  }
  return withDangerousMod(config, ['android', copyResource]);
};
