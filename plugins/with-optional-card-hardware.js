const { withAndroidManifest } = require('expo/config-plugins');

const FEATURE_NAMES = ['android.hardware.nfc', 'android.hardware.usb.host'];

/** Declares NFC and USB host as optional, so that a device with neither can still install the app. */
module.exports = function withOptionalCardHardware(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      (feature) => !FEATURE_NAMES.includes(feature.$['android:name']),
    );
    manifest['uses-feature'] = [
      ...otherFeatures,
      ...FEATURE_NAMES.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' } })),
    ];
    return modConfig;
  });
};
