/** Zod's entry brings in all of these. English messages come from another file. */
const UNUSED_ZOD =
  /[\\/]zod[\\/]v4[\\/](locales[\\/]index|core[\\/](compile|serialize)|classic[\\/](deserialize|from-json-schema))\.c?js$/;

/** For the router's native tabs, which the app does not use. It brings a second icon font. */
const MATERIAL_ICONS = /(?<=[\\/]expo-router[\\/].*materialIconConverter)\.android(?=\.js$)/;

/**
 * Metro bundles whole modules, so this leaves out large ones that are imported and never called.
 * @param {import('expo/metro-config').MetroConfig} config
 * @returns {import('expo/metro-config').MetroConfig}
 */
function withoutUnusedCode(config) {
  return {
    ...config,
    resolver: {
      ...config.resolver,
      resolveRequest: (context, name, platform) => {
        const found = context.resolveRequest(context, name, platform);
        if (found.type !== 'sourceFile') return found;
        if (UNUSED_ZOD.test(found.filePath)) return { type: 'empty' };
        return { ...found, filePath: found.filePath.replace(MATERIAL_ICONS, '') };
      },
    },
  };
}

module.exports = { withoutUnusedCode };
