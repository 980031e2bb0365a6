const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper loads a 1.3 MB icon font of its own; every icon in this app is Feather.
const PAPER_ICONS = /vector-icons\/MaterialCommunityIcons$/;
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    PAPER_ICONS.test(name) ? '@expo/vector-icons/Feather' : name,
    platform,
  );

module.exports = config;
