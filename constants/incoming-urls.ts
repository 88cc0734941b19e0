/** "Open in" starts the app with the file's own URL: `file://` on iOS, `content://` on Android. */
export const OPENED_FILE_URL_PATTERN = /^(file|content):\/\//;

/** expo-sharing announces an Android share with this URL, and holds the files itself. */
export const ANDROID_SHARE_URL = 'cachetsign://expo-sharing';
