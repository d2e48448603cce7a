const { getDefaultConfig } = require('expo/metro-config');
const { withBuildProfile } = require('./buildProfile');

module.exports = withBuildProfile(getDefaultConfig(__dirname));
