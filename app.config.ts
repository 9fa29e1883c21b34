import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidStyles } from "expo/config-plugins";

import { version } from "./package.json";

const PRIMARY_COLOR = "#CD0100";
const WHITE = "#FFFFFF";
const DEFAULT_APP_ID = "com.tyresetu.app";
const DEVELOPMENT_API_URL = "http://localhost:8000";

const RELEASE_VARIABLES = [
  "API_URL",
  "GOOGLE_MAPS_API_KEY",
  "GOOGLE_SERVICES_JSON",
  "GOOGLE_SERVICE_INFO_PLIST",
];

/** Requested by Expo's template or by a library, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "com.google.android.c2dm.permission.RECEIVE",
];

function validateReleaseEnvironment(): void {
  const missingVariables = RELEASE_VARIABLES.filter((name) => !process.env[name]);
  if (missingVariables.length > 0) {
    throw new Error(
      `A release build requires ${missingVariables.join(", ")}. ` +
        "Set APP_VARIANT=development to build without them.",
    );
  }
  if (!process.env.API_URL?.startsWith("https://")) {
    throw new Error(`A release build requires an https:// API_URL, got ${process.env.API_URL}.`);
  }
}

/** Some makers' dark modes invert the colours of an app whose theme does not opt out. */
function disableForceDark(config: ExpoConfig): ExpoConfig {
  return withAndroidStyles(config, (stylesConfig) => ({
    ...stylesConfig,
    modResults: AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "android:forceDarkAllowed",
      value: "false",
      targetApi: "29",
    }),
  }));
}

export default function createConfig(): ExpoConfig {
  const { env } = process;
  if (env.APP_VARIANT !== "development") validateReleaseEnvironment();

  const appId = env.APP_ID ?? DEFAULT_APP_ID;
  const buildNumber = env.BUILD_NUMBER ?? "1";
  const firebasePlugins =
    env.GOOGLE_SERVICES_JSON && env.GOOGLE_SERVICE_INFO_PLIST
      ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"]
      : [];

  return disableForceDark({
    name: "TyreSetu",
    slug: "tyresetu",
    version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "light",
    primaryColor: PRIMARY_COLOR,
    icon: "./assets/icon.png",
    extra: { apiUrl: (env.API_URL ?? DEVELOPMENT_API_URL).replace(/\/+$/, "") },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      googleServicesFile: env.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundColor: PRIMARY_COLOR,
      },
      // The offline cache and the outbox contain customers' details.
      allowBackup: false,
      // Without it, Android 12 and later may delay a 9:00 reminder.
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      googleServicesFile: env.GOOGLE_SERVICE_INFO_PLIST,
      config: { usesNonExemptEncryption: false },
    },
    plugins: [
      ...firebasePlugins,
      // React Native Firebase 26 rejects static frameworks.
      ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
      "expo-background-task",
      [
        "expo-camera",
        {
          cameraPermission:
            "TyreSetu uses the camera to photograph your shop, vehicles, tyres and invoices, " +
            "and to scan tyre barcodes.",
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      // The app sets its own layout direction from the selected language.
      ["expo-localization", { supportsRTL: false }],
      [
        "expo-location",
        {
          locationWhenInUsePermission: "TyreSetu uses your location to put your shop on the map.",
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ["expo-notifications", { icon: "./assets/notification-icon.png", color: PRIMARY_COLOR }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        { image: "./assets/splash-icon.png", imageWidth: 144, backgroundColor: WHITE },
      ],
      ["react-native-maps", { androidGoogleMapsApiKey: env.GOOGLE_MAPS_API_KEY }],
    ],
  });
}
