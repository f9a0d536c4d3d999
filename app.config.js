const VARIANTS = {
  development: { name: "Yanzhu Dev", applicationId: "app.yanzhu.dev" },
  preview: { name: "Yanzhu Preview", applicationId: "app.yanzhu.preview" },
  production: { name: "Yanzhu", applicationId: "app.yanzhu" },
};
const BANNER_COLOR = "#143F35";
const MICROPHONE_PURPOSE =
  "Yanzhu listens to your strings to tune them. The sound never leaves your phone.";
const PHOTOS_PURPOSE = "Teachers can choose a photo for their public Yanzhu profile.";

function readBuildSettings({ APP_VARIANT = "development", API_URL, PORT = "3000" }) {
  if (!Object.hasOwn(VARIANTS, APP_VARIANT)) {
    throw new Error(
      `APP_VARIANT must be one of ${Object.keys(VARIANTS).join(", ")}, received ${APP_VARIANT}`,
    );
  }
  if (APP_VARIANT !== "development" && !API_URL?.startsWith("https://")) {
    throw new Error(
      `API_URL must start with https:// in a ${APP_VARIANT} build, received ${API_URL}`,
    );
  }
  return { ...VARIANTS[APP_VARIANT], apiUrl: API_URL, apiPort: PORT };
}

export default function createAppConfig() {
  const { name, applicationId, apiUrl, apiPort } = readBuildSettings(process.env);
  return {
    name,
    slug: "yanzhu",
    scheme: "yanzhu",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "default",
    userInterfaceStyle: "light",
    backgroundColor: "#FBF6EA",
    icon: "./assets/images/icon.png",
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      // iPadOS honours the simulator's landscape lock only in a full-screen app.
      requireFullScreen: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      // A cloud backup would copy children's practice records to a third party.
      allowBackup: false,
      adaptiveIcon: {
        backgroundColor: BANNER_COLOR,
        foregroundImage: "./assets/images/android-icon-foreground.png",
        monochromeImage: "./assets/images/android-icon-monochrome.png",
      },
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.VIBRATE",
        "com.google.android.gms.permission.AD_ID",
      ],
    },
    plugins: [
      ["expo-router", { sitemap: false }],
      "expo-font",
      "expo-image",
      "expo-sqlite",
      "expo-web-browser",
      "expo-screen-orientation",
      "@react-native-community/datetimepicker",
      ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
      [
        "expo-splash-screen",
        {
          image: "./assets/images/splash-icon.png",
          imageWidth: 180,
          backgroundColor: BANNER_COLOR,
        },
      ],
      [
        "expo-image-picker",
        {
          photosPermission: PHOTOS_PURPOSE,
          cameraPermission: false,
          microphonePermission: MICROPHONE_PURPOSE,
        },
      ],
      ["expo-audio", { microphonePermission: MICROPHONE_PURPOSE, enableBackgroundPlayback: false }],
      [
        "react-native-audio-api",
        {
          iosBackgroundMode: true,
          androidForegroundService: true,
          androidFSTypes: ["mediaPlayback"],
          disableFFmpeg: true,
          disableStaticExternalLibs: true,
        },
      ],
    ],
    experiments: { reactCompiler: true },
    extra: { apiUrl, apiPort },
  };
}
