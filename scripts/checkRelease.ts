/** Checks the native config and the production bundles without a native SDK. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, it } from "node:test";

import type { AndroidManifest, InfoPlist } from "expo/config-plugins";

import { EXPO_ENVIRONMENT, EXPO_PATH, PROJECT_DIRECTORY } from "./tools";

const MAX_BUNDLE_BYTES = 7_000_000;
// The hermesc binary that ships with React Native does not run on Arm Linux.
const CAN_COMPILE_BYTECODE = process.platform !== "linux" || process.arch === "x64";

interface IntrospectedConfig {
  extra: { apiUrl: string };
  _internal: {
    modResults: { android: { manifest: AndroidManifest }; ios: { infoPlist: InfoPlist } };
  };
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "tyresetu-release-"));
const outputDirectory = path.join(PROJECT_DIRECTORY, "dist");

function writeTemporaryFile(name: string, content: string): string {
  const filePath = path.join(temporaryDirectory, name);
  writeFileSync(filePath, content);
  return filePath;
}

const releaseEnvironment = {
  API_URL: "https://api.tyresetu.example",
  GOOGLE_MAPS_API_KEY: "maps-key",
  GOOGLE_SERVICES_JSON: writeTemporaryFile("google-services.json", "{}"),
  GOOGLE_SERVICE_INFO_PLIST: writeTemporaryFile("Info.plist", "<plist><dict/></plist>"),
};

function runExpo(args: string[], overrides: Record<string, string> = {}): string {
  return execFileSync(EXPO_PATH, args, {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      ...releaseEnvironment,
      APP_VARIANT: "",
      ...overrides,
    },
    encoding: "utf8",
    stdio: "pipe",
  });
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), "utf8"));
}

after(() => rmSync(temporaryDirectory, { recursive: true }));

describe("release environment", () => {
  for (const name of Object.keys(releaseEnvironment)) {
    it(`is rejected without ${name}`, () => {
      assert.throws(() => runExpo(["config"], { [name]: "" }), new RegExp(`requires ${name}\\.`));
    });
  }

  it("is rejected with an http:// API_URL", () => {
    assert.throws(() => runExpo(["config"], { API_URL: "http://a.example" }), /https:\/\/ API_URL/);
  });
});

describe("native config", () => {
  const config: IntrospectedConfig = JSON.parse(
    runExpo(["config", "--type", "introspect", "--json"]),
  );
  const { manifest } = config._internal.modResults.android.manifest;
  const { infoPlist } = config._internal.modResults.ios;

  it("contains the API address", () => {
    assert.equal(config.extra.apiUrl, releaseEnvironment.API_URL);
  });

  it("contains the Maps key", () => {
    const entry = manifest.application?.[0]?.["meta-data"]?.find(
      ({ $ }) => $["android:name"] === "com.google.android.geo.API_KEY",
    );
    assert.equal(entry?.$["android:value"], releaseEnvironment.GOOGLE_MAPS_API_KEY);
  });

  it("requests only the Android permissions in use", () => {
    const permissions = manifest["uses-permission"]
      ?.filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
    assert.deepEqual(permissions?.sort(), [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "INTERNET",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
  });

  it("describes only the iOS permissions in use", () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
    assert.deepEqual(keys.sort(), [
      "NSCameraUsageDescription",
      "NSLocationWhenInUseUsageDescription",
    ]);
  });
});

describe("production bundles", () => {
  before(() => {
    runExpo(["export", "--source-maps", ...(CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"])]);
  });

  for (const platform of ["android", "ios"] as const) {
    type Metadata = { fileMetadata: Record<typeof platform, { bundle: string }> };
    const getBundlePath = (): string =>
      readExportedJson<Metadata>("metadata.json").fileMetadata[platform].bundle;

    it(`${platform}: has at most ${MAX_BUNDLE_BYTES} bytes`, (context) => {
      const { size } = statSync(path.join(outputDirectory, getBundlePath()));
      context.diagnostic(`${path.basename(getBundlePath())}: ${size} bytes`);
      assert.ok(size <= MAX_BUNDLE_BYTES);
    });

    it(`${platform}: contains no project file besides index.ts and src/`, () => {
      const { sources } = readExportedJson<{ sources: string[] }>(`${getBundlePath()}.map`);
      const topLevelNames = sources
        .filter((source) => source.startsWith("/") && !source.includes("node_modules/"))
        .map((source) => source.split("/")[1]);
      assert.deepEqual(new Set(topLevelNames), new Set(["index.ts", "src"]));
    });
  }
});
