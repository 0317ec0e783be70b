const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Android 8 and older allow plain HTTP unless told not to. The debug manifest turns it on again. */
module.exports = function withHttpsOnly(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });
};
