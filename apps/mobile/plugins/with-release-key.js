const { withAppBuildGradle } = require('expo/config-plugins');

// Gradle reads the settings as it builds, so that no password is written into the project.
const RELEASE_KEY = `signingConfigs {
        release {
            if (System.getenv('ANDROID_KEYSTORE')) {
                storeFile file(System.getenv('ANDROID_KEYSTORE'))
                storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
                keyAlias System.getenv('ANDROID_KEY_ALIAS')
                keyPassword System.getenv('ANDROID_KEY_PASSWORD') ?: System.getenv('ANDROID_KEYSTORE_PASSWORD')
            }
        }`;

const REFUSAL = `
gradle.taskGraph.whenReady { graph ->
    def unset = ['ANDROID_KEYSTORE', 'ANDROID_KEYSTORE_PASSWORD', 'ANDROID_KEY_ALIAS'].findAll { !System.getenv(it) }
    if (unset && (graph.hasTask(':app:packageRelease') || graph.hasTask(':app:bundleRelease'))) {
        throw new GradleException("A release needs your own signing key. Set \${unset.join(', ')}.")
    }
}
`;

const DEBUG_KEY_IN_RELEASE =
  /(buildTypes \{[^]*?release \{\s*)(?:\/\/.*\s*)*signingConfig signingConfigs\.debug/;

/** Expo's template signs releases with a key that everyone has, so anyone could replace the app and read its data. */
module.exports = function withReleaseKey(config) {
  return withAppBuildGradle(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(RELEASE_KEY)) return mod;
    if (!DEBUG_KEY_IN_RELEASE.test(contents))
      throw new Error('The release key has no place in this build.gradle.');
    mod.modResults.contents = contents
      .replace(DEBUG_KEY_IN_RELEASE, '$1signingConfig signingConfigs.release')
      .replace('signingConfigs {', RELEASE_KEY)
      .concat(REFUSAL);
    return mod;
  });
};
