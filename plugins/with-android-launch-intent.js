const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

/** A restored activity is given its first intent again, which would import a file or open a link twice. */
const DISCARD_REPLAYED_INTENT = {
  tag: 'discard-replayed-intent',
  anchor: /super\.onCreate\(/,
  newSrc: `    if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      setIntent(android.content.Intent.makeMainActivity(componentName))
    }`,
};

/**
 * When the system has ended the process, a link arrives through `onNewIntent` before JavaScript runs, and
 * React Native drops it. As the activity's intent, it becomes the router's initial URL.
 */
const RETAIN_NEW_INTENT = {
  tag: 'retain-new-intent',
  anchor: /override fun onCreate\(savedInstanceState/,
  newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
};

module.exports = function withAndroidLaunchIntent(config) {
  return withMainActivity(config, (modConfig) => {
    for (const insertion of [DISCARD_REPLAYED_INTENT, RETAIN_NEW_INTENT]) {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: modConfig.modResults.contents,
        offset: 0,
        comment: '//',
      }).contents;
    }
    return modConfig;
  });
};
