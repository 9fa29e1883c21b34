import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Tone } from "../../constants/theme";
import { getErrorMessage } from "../../utils/errorMessages";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Sheet, type SheetState } from "../common/Sheet";
import { WrapRow } from "../common/WrapRow";
import { FieldError } from "../forms/FieldError";

interface Props extends SheetState {
  title: string;
  message?: string;
  confirmLabel: string;
  tone?: Tone;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  tone,
  onConfirm,
  onClose,
  children,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function closeSheet(): void {
    setErrorMessage(null);
    onClose();
  }

  async function confirmAction(): Promise<void> {
    try {
      await onConfirm();
      closeSheet();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <Sheet {...sheet} onClose={closeSheet}>
      {message ? <AppText>{message}</AppText> : null}
      {children}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      <WrapRow>
        <Button label={t("common.cancel")} variant="outlined" tone="neutral" onPress={closeSheet} />
        <Button label={confirmLabel} tone={tone} onPress={confirmAction} />
      </WrapRow>
    </Sheet>
  );
}
