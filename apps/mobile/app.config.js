/** Adds the operator's settings to app.json. docs/installing.md describes them. */
module.exports = ({ config }) => {
  const id = process.env.APP_ID || 'com.example.fleettyres';
  const companyCa = process.env.COMPANY_CA;
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: id },
    android: { ...config.android, package: id },
    plugins: [...config.plugins, ...(companyCa ? [['./plugins/with-company-ca', companyCa]] : [])],
  };
};
