import { useTranslation } from "react-i18next";

import type { Attachment } from "../../types/attachment";
import { showToast } from "../../utils/toasts";
import { useServices } from "../useServices";

const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** The returned function resolves with the stored PDF, or with null after a cancel or an error. */
export function usePickPdf(): () => Promise<Attachment | null> {
  const { t } = useTranslation();
  const { crashReporter, documentPicker, files } = useServices();

  return async () => {
    try {
      const document = await documentPicker.pickPdf();
      if (!document) return null;
      if (document.sizeBytes > MAX_UPLOAD_BYTES) {
        showToast("error", t("errors.file_too_large"));
        return null;
      }
      return { file: await files.persistFile(document.temporaryUri, "application/pdf"), url: null };
    } catch (error) {
      crashReporter.recordError(error);
      showToast("error", t("errors.storage_error"));
      return null;
    }
  };
}
