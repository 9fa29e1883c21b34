import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetSupportQuery } from "../../api/generated";
import { SupportContactCard } from "../../components/account/SupportContactCard";
import { TopicCard } from "../../components/account/TopicCard";
import { Screen } from "../../components/common/Screen";
import { ScreenScrollView } from "../../components/common/ScreenScrollView";

const TOPICS = [
  { name: "account", icon: "person" },
  { name: "customers", icon: "car" },
  { name: "visibility", icon: "eye" },
  { name: "device", icon: "phone-portrait" },
  { name: "deletion", icon: "trash" },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: support } = useGetSupportQuery();
  return (
    <Screen title={t("privacy.title")} hasBanner={false}>
      <ScreenScrollView>
        {TOPICS.map(({ name, icon }) => (
          <TopicCard
            key={name}
            icon={icon}
            tone="info"
            title={t(`privacy.${name}Title`)}
            message={t(`privacy.${name}Message`)}
          />
        ))}
        {support && <SupportContactCard contact={support.supportContact} />}
      </ScreenScrollView>
    </Screen>
  );
}
