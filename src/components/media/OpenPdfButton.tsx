import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAttachmentSource } from "../../hooks/media/useAttachmentSource";
import { useServices } from "../../hooks/useServices";
import type { Attachment } from "../../types/attachment";
import { showToast } from "../../utils/toasts";
import { Button } from "../common/Button";

export function OpenPdfButton({ attachment }: { attachment: Attachment }): ReactElement | null {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const source = useAttachmentSource(attachment);
  if (!source) return null;
  return (
    <Button
      label={t("attachments.openPdf")}
      icon="open-outline"
      onPress={() =>
        fileSharing.openPdf(source).catch(() => showToast("error", t("attachments.openPdfFailed")))
      }
    />
  );
}
