import { File } from "expo-file-system";
import { Image } from "expo-image";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { fileSharing } from "./fileSharing";
import { imageCache } from "./imageCache";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock("expo-image", () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const CSV_BYTES = [0xef, 0xbb, 0xbf, 0xe0, 0xa4, 0xb0, 0x0d, 0x0a];
const SERVER_PDF = { uri: "https://api.test/media/1.pdf", headers: { Authorization: "Bearer t" } };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => jest.clearAllMocks());

it("shares a CSV file with its bytes unchanged, byte order mark included", async () => {
  await fileSharing.shareCsv("report.csv", Uint8Array.from(CSV_BYTES));

  expect([...(await getSharedFile().bytes())]).toEqual(CSV_BYTES);
});

it("replaces an earlier export of the same name", async () => {
  await fileSharing.shareCsv("report.csv", Uint8Array.from(CSV_BYTES));
  await fileSharing.shareCsv("report.csv", Uint8Array.of(0x61));

  expect(await getSharedFile().text()).toBe("a");
});

it("downloads a server PDF with the session token", async () => {
  const download = jest.spyOn(File, "downloadFileAsync");

  await fileSharing.openPdf(SERVER_PDF);

  expect(download).toHaveBeenCalledWith(
    SERVER_PDF.uri,
    expect.anything(),
    expect.objectContaining({ headers: SERVER_PDF.headers }),
  );
});

it("opens a PDF in the viewer on Android and in the share sheet on iOS", async () => {
  await fileSharing.openPdf(SERVER_PDF);

  expect([startActivityAsync.mock.calls.length, shareAsync.mock.calls.length]).toEqual(
    Platform.select({ android: [1, 0], ios: [0, 1] }),
  );
});

it("offers the share sheet on a phone without a PDF viewer", async () => {
  startActivityAsync.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));

  await fileSharing.openPdf(SERVER_PDF);

  expect(getSharedFile().name).toBe("1.pdf");
});

describe("imageCache.clear", () => {
  it("deletes exported files", async () => {
    await fileSharing.shareCsv("report.csv", Uint8Array.from(CSV_BYTES));

    await imageCache.clear();

    expect(getSharedFile().exists).toBe(false);
  });

  it("clears the images in memory and on disk", async () => {
    await imageCache.clear();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
