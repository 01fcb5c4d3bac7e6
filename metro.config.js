const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// victory-native loads Victory's ES build, whose own imports would resolve to the CommonJS build
// and bundle Victory and d3 a second time.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName.startsWith('victory-') ? { ...context, mainFields: ['module', 'main'] } : context,
    moduleName,
    platform,
  );

module.exports = config;
