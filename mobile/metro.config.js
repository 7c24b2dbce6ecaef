const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// A module runs when it is first used, so screens and libraries that launch does not need cost it nothing.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
