const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const ANDROID_FILES = {
  // From Android 12, allowBackup="false" no longer stops a transfer to another device.
  'main/res/xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`,
  // Holds even for a release that is built from a project generated for development.
  'release/AndroidManifest.xml': `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`,
};

/** Closes the ways off the device that Expo's config has no setting for. List it before expo-notifications. */
module.exports = function withOnDeviceOnly(config) {
  config = withEntitlementsPlist(config, (mod) => {
    // expo-notifications always adds the push entitlement, which local reminders do not need.
    delete mod.modResults['aps-environment'];
    return mod;
  });

  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:fullBackupContent'] = 'false';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return mod;
  });

  return withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [name, content] of Object.entries(ANDROID_FILES)) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src', name);
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, content);
      }
      return mod;
    },
  ]);
};
