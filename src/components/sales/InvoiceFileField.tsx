import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCapturePhoto } from "../../hooks/media/useCapturePhoto";
import { usePickPdf } from "../../hooks/media/usePickPdf";
import type { SaleFormApi } from "../../hooks/sales/useSaleForm";
import type { Attachment } from "../../types/attachment";
import { isPdf } from "../../utils/attachments";
import { WrapRow } from "../common/WrapRow";
import { Field } from "../forms/Field";
import { AddAttachmentTile } from "../media/AddAttachmentTile";
import { AttachmentStrip } from "../media/AttachmentStrip";

export function InvoiceFileField({ form }: { form: SaleFormApi }): ReactElement {
  const { t } = useTranslation();
  const capturePhoto = useCapturePhoto();
  const pickPdf = usePickPdf();
  const {
    field: { value: attachment, onChange: setAttachment },
    fieldState: { error },
  } = useController({ control: form.control, name: "invoiceFile" });
  const photoLabel = t("photoSubjects.invoice.title");
  const pdfLabel = t("saleForm.invoicePdf");

  function attachFile(file: Attachment | null): void {
    if (file) setAttachment(file);
  }

  if (attachment) {
    const label = isPdf(attachment) ? pdfLabel : photoLabel;
    return (
      <Field label={label} error={error?.message}>
        <AttachmentStrip items={[{ attachment, label }]} onRemove={() => setAttachment(null)} />
      </Field>
    );
  }
  return (
    <Field error={error?.message}>
      <WrapRow>
        <AddAttachmentTile
          label={photoLabel}
          icon="camera"
          hasError={error !== undefined}
          onPress={() => capturePhoto("invoice").then(attachFile)}
        />
        <AddAttachmentTile
          label={pdfLabel}
          icon="document-attach"
          hasError={error !== undefined}
          onPress={() => pickPdf().then(attachFile)}
        />
      </WrapRow>
    </Field>
  );
}
