const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';
const CAP_MB = 256;

/** Android refuses writes to AsyncStorage past 6 MB, and 5,000 vehicles alone take more than half of that. */
module.exports = function withStorageCap(config) {
  return withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== KEY);
    mod.modResults = [...others, { type: 'property', key: KEY, value: String(CAP_MB) }];
    return mod;
  });
};
