import { readFileSync } from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";

import { PROJECT_DIRECTORY } from "../../scripts/tools";
import type { PhotoSubject } from "../../src/services/camera";

export type PhotoRenderer = (subject: PhotoSubject) => Promise<Blob>;

/** Renders a scene of the preview's camera as a JPEG. A random crop makes each one unique. */
export async function renderPhoto(page: Page, subject: PhotoSubject) {
  const scenePath = path.join(PROJECT_DIRECTORY, `dev/preview/public/scenes/${subject}.svg`);
  const jpegUri = await page.evaluate(
    async (sceneBase64) => {
      const image = Object.assign(new Image(), { src: `data:image/svg+xml;base64,${sceneBase64}` });
      await image.decode();
      const { width, height } = image;
      const canvas = Object.assign(document.createElement("canvas"), { width, height });
      const [left, top] = [-20 * Math.random(), -20 * Math.random()];
      canvas.getContext("2d")?.drawImage(image, left, top, width + 20, height + 20);
      return canvas.toDataURL("image/jpeg");
    },
    readFileSync(scenePath, "base64"),
  );
  return (await fetch(jpegUri)).blob();
}
