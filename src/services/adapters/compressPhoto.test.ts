import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";

import { compressPhoto } from "./compressPhoto";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

async function compressPhotoOfSize(size) {
  const image = { ...size, saveAsync: async () => ({ uri: "file:///small.jpg" }), release() {} };
  const context = { renderAsync: async () => image, resize: jest.fn(), release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  const original = new File(Paths.cache, "original.jpg");
  original.create();
  return { uri: await compressPhoto(original.uri), original, resize: context.resize };
}

it.each([
  [{ width: 4032, height: 3024 }, { width: 1600 }],
  [{ width: 3024, height: 4032 }, { height: 1600 }],
  [{ width: 1280, height: 960 }, { width: 1280 }],
])("resizes %j to %j", async (size, expectedSize) => {
  const { resize } = await compressPhotoOfSize(size);

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

it("replaces the original with the compressed file", async () => {
  const { uri, original } = await compressPhotoOfSize({ width: 4032, height: 3024 });

  expect(uri).toBe("file:///small.jpg");
  expect(original.exists).toBe(false);
});
