const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const ATTRIBUTE = 'android:configChanges';
const CHANGES = ['fontScale', 'density', 'locale', 'layoutDirection'];

/** Each of these would recreate the activity, after which the image picker answers every call with "cancelled". */
module.exports = function withLastingActivity(config) {
  return withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    activity[ATTRIBUTE] = [...new Set([...activity[ATTRIBUTE].split('|'), ...CHANGES])].join('|');
    return mod;
  });
};
