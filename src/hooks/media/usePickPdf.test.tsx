import { renderHook } from "@testing-library/react-native";
import { t } from "i18next";
import { toast } from "sonner-native";

import { createFakeServices, type FakeServices } from "../../../dev/fakes/createFakeServices";
import { applyLanguage } from "../../i18n/i18n";
import { ServicesContext } from "../useServices";
import { usePickPdf } from "./usePickPdf";

jest.mock("sonner-native", () => ({ toast: { error: jest.fn() } }));

const TEN_MEGABYTES = 10 * 1024 * 1024;

let services: FakeServices;

function pickPdf() {
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  return renderHook(usePickPdf, { wrapper }).result.current();
}

beforeEach(() => {
  applyLanguage("en");
  services = createFakeServices();
});

it("persists a PDF of exactly 10 MB", async () => {
  services.documentPicker.document.sizeBytes = TEN_MEGABYTES;

  const attachment = await pickPdf();

  expect(await services.files.hasFile(attachment.file)).toBe(true);
});

it("refuses a larger PDF before it enters the outbox", async () => {
  services.documentPicker.document.sizeBytes = TEN_MEGABYTES + 1;

  expect(await pickPdf()).toBeNull();
  expect(toast.error).toHaveBeenLastCalledWith(t("errors.file_too_large"), expect.anything());
});

it("reports a PDF that cannot be stored", async () => {
  jest.spyOn(services.files, "persistFile").mockRejectedValue(new Error("ENOSPC"));

  expect(await pickPdf()).toBeNull();
  expect(toast.error).toHaveBeenLastCalledWith(t("errors.storage_error"), expect.anything());
});
