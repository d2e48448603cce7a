const { getDefaultConfig } = require('expo/metro-config');
const { withBuildProfile } = require('./buildProfile');
const { withoutUnusedCode } = require('./unusedCode');

module.exports = withBuildProfile(withoutUnusedCode(getDefaultConfig(__dirname)));
