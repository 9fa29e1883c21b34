import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/common/Screen";
import { ScreenScrollView } from "../../components/common/ScreenScrollView";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ShopDetails } from "../../components/registration/ShopDetails";
import { useAccount } from "../../hooks/sync/useAccount";

export function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  const { shop, phone } = useAccount();
  return (
    <Screen title={t("shop.title")}>
      <ScreenScrollView>
        {shop ? (
          <ShopDetails shop={shop} phone={phone} />
        ) : (
          <EmptyState
            icon="storefront-outline"
            title={t("shop.emptyTitle")}
            message={t("shop.emptyMessage")}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
