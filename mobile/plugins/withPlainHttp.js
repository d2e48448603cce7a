const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A trial build talks plain http to a computer on its own network. A store build never does. */
module.exports = (config, { allowed }) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = String(allowed);
    return mod;
  });
