import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { UserStatus } from "../../api/generated";
import { useRegistrationPagesInfiniteQuery } from "../../api/pagedApi";
import {
  RegistrationCard,
  RegistrationCardSkeleton,
} from "../../components/admin/RegistrationCard";
import { SetupPromptCard } from "../../components/admin/SetupPromptCard";
import { Chip } from "../../components/common/Chip";
import { ChipRow } from "../../components/common/ChipRow";
import { Screen } from "../../components/common/Screen";
import { SearchBar } from "../../components/common/SearchBar";
import { EmptyState } from "../../components/feedback/EmptyState";
import { NoMatchesState } from "../../components/feedback/NoMatchesState";
import { PagedListView } from "../../components/feedback/PagedListView";
import { useOnlineList } from "../../hooks/useOnlineList";
import { useSearch } from "../../hooks/useSearch";
import { usePagedList } from "../../hooks/sync/usePagedList";

const LISTED_STATUSES: UserStatus[] = ["pending", "rejected"];

export function RegistrationsScreen(): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  const [status, setStatus] = useState<UserStatus>("pending");
  const query = useRegistrationPagesInfiniteQuery({ status, search: search.query });
  const list = useOnlineList(usePagedList(query));
  return (
    <Screen title={t("tabs.registrations")}>
      <PagedListView
        list={list}
        renderItem={({ item }) => <RegistrationCard registration={item} />}
        skeleton={<RegistrationCardSkeleton />}
        header={
          <>
            <SetupPromptCard />
            <SearchBar {...search.inputProps} placeholder={t("users.search")} />
            <ChipRow>
              {LISTED_STATUSES.map((listedStatus) => (
                <Chip
                  key={listedStatus}
                  role="radio"
                  label={t(`userStatuses.${listedStatus}`)}
                  isSelected={listedStatus === status}
                  onPress={() => setStatus(listedStatus)}
                />
              ))}
            </ChipRow>
          </>
        }
        emptyState={
          search.query ? (
            <NoMatchesState onClear={search.clearText} />
          ) : (
            <EmptyState
              icon="storefront-outline"
              title={t("registrationReview.emptyTitle")}
              message={t("registrationReview.emptyMessage")}
            />
          )
        }
      />
    </Screen>
  );
}
