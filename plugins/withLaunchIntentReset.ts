import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

/** Precedes `super.onCreate`, where expo-sharing reads the intent. */
const resetStatement = `    val isFromRecents =
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      intent = android.content.Intent(this, javaClass).setAction(android.content.Intent.ACTION_MAIN)
    }`;

/** A file that restores a stopped process arrives here, before JavaScript can receive an event. */
const newIntentOverride = `  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
  }`;

function insertBefore(source: string, anchor: RegExp, tag: string, newSrc: string): string {
  const options = { src: source, newSrc, anchor, tag, offset: 0, comment: '//' };
  return CodeGenerator.mergeContents(options).contents;
}

/** Throws when `source`, the text of MainActivity.kt, has no `onCreate`. */
export function addLaunchIntentReset(source: string): string {
  const withReset = insertBefore(source, /super\.onCreate\(/, 'reset-intent', resetStatement);
  return insertBefore(withReset, /override fun onCreate\(/, 'keep-new-intent', newIntentOverride);
}

/**
 * Android delivers the launch intent again when it recreates the activity, as after a text-size
 * change, or starts it from Recents. `Linking.getInitialURL` would then return a file that was
 * already opened, and JavaScript cannot distinguish that from opening the same file a second time.
 */
export const withLaunchIntentReset: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = addLaunchIntentReset(activityConfig.modResults.contents);
    return activityConfig;
  });
