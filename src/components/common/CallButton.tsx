import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/useServices";
import { formatPhone } from "../../utils/formatValues";
import { showToast } from "../../utils/toasts";
import { IconButton } from "./IconButton";

interface Props {
  name: string;
  phone: string;
  onDialerOpen?: () => void;
}

export function CallButton({ name, phone, onDialerOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();

  function openDialer(): void {
    device
      .openDialer(phone)
      .then(onDialerOpen, () =>
        showToast("error", t("common.cannotContact", { phone: formatPhone(phone) })),
      );
  }

  return (
    <IconButton
      icon="call"
      tone="success"
      label={t("common.call", { name })}
      onPress={openDialer}
    />
  );
}
