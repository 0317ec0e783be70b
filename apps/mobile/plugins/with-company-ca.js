const { X509Certificate } = require('node:crypto');
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// This file overrides the manifest's rule on plain HTTP, so it has to repeat it.
const policy = (allowsPlainHttp) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsPlainHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="@raw/company_ca" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** Only the certificate is taken, in case the file also holds its key. */
function readCertificate(path) {
  try {
    return new X509Certificate(readFileSync(path)).toString();
  } catch (cause) {
    throw new Error(`COMPANY_CA must name a certificate file. ${path}: ${cause.message}`, { cause });
  }
}

/** Android apps ignore a CA that was installed on the phone, so the company's is built in. */
module.exports = function withCompanyCa(config, path) {
  const files = {
    'main/res/raw/company_ca.pem': readCertificate(path),
    'main/res/xml/network_security_config.xml': policy(false),
    'debug/res/xml/network_security_config.xml': policy(true),
  };
  const writeFiles = (mod) => {
    for (const [name, content] of Object.entries(files)) {
      const file = join(mod.modRequest.platformProjectRoot, 'app/src', name);
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, content);
    }
    return mod;
  };
  return withAndroidManifest(withDangerousMod(config, ['android', writeFiles]), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return mod;
  });
};
