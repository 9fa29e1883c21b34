import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useAttachmentSource } from "../../hooks/media/useAttachmentSource";
import { useServices } from "../../hooks/useServices";
import type { Attachment } from "../../types/attachment";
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
        fileSharing.openPdf(source).catch(() => toast.error(t("attachments.openPdfFailed")))
      }
    />
  );
}
