import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ListUsersApiArg, UserSummary } from "../../api/generated";
import { useUserPagesInfiniteQuery } from "../../api/pagedApi";
import { useSearch } from "../../hooks/useSearch";
import { usePagedList } from "../../hooks/sync/usePagedList";
import type { NamedRecord } from "../../utils/admin/namedRecord";
import { formatPhone } from "../../utils/formatValues";
import { Chip } from "../common/Chip";
import { ChipRow } from "../common/ChipRow";
import { SearchBar } from "../common/SearchBar";
import { Sheet } from "../common/Sheet";
import { EmptyState } from "../feedback/EmptyState";
import { NoMatchesState } from "../feedback/NoMatchesState";
import { PickerOptions, type PickerProps } from "./PickerOptions";
import { UserAvatar } from "./UserAvatar";

interface Props extends PickerProps<UserSummary> {
  title: string;
  filters: Pick<ListUsersApiArg, "role" | "status" | "territoryId">;
  /** Until the user searches or chooses "All", only this territory's users are listed. */
  suggestedTerritory?: NamedRecord | null;
  excludedIds?: string[];
}

/** Chooses one user. The search and the paging run on the server. */
export function UserPickerSheet(props: Props): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <UserPicker {...props} />
    </Sheet>
  );
}

function describeUser(user: UserSummary): { start: ReactElement; subtitle: string } {
  const details = [user.shopName ?? user.territoryName, formatPhone(user.phone)];
  return { start: <UserAvatar user={user} />, subtitle: details.filter(Boolean).join("\n") };
}

function UserPicker({ filters, suggestedTerritory, excludedIds, ...picker }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useSearch();
  const [isSuggestionApplied, setIsSuggestionApplied] = useState(true);
  const territory = isSuggestionApplied && !search.query ? suggestedTerritory : null;
  const query = useUserPagesInfiniteQuery({
    territoryId: territory?.id,
    ...filters,
    search: search.query,
  });
  const list = usePagedList(query);

  function clearFilters(): void {
    search.clearText();
    setIsSuggestionApplied(false);
  }

  function openNewUser(): void {
    picker.onClose();
    // `navigate` would stay on the current screen when this picker is in the NewUser form.
    navigation.dispatch(StackActions.push("NewUser", { role: filters.role }));
  }

  return (
    <>
      <SearchBar {...search.inputProps} placeholder={t("users.search")} />
      {suggestedTerritory && !search.query && (
        <ChipRow>
          <Chip
            role="radio"
            label={suggestedTerritory.name}
            isSelected={isSuggestionApplied}
            onPress={() => setIsSuggestionApplied(true)}
          />
          <Chip
            role="radio"
            label={t("common.all")}
            isSelected={!isSuggestionApplied}
            onPress={clearFilters}
          />
        </ChipRow>
      )}
      <PickerOptions
        {...picker}
        list={{ ...list, data: list.data?.filter(({ id }) => !excludedIds?.includes(id)) }}
        hasNextPage={query.hasNextPage}
        describeItem={describeUser}
        emptyState={
          search.query || territory ? (
            <NoMatchesState onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t("users.emptyTitle")}
              action={{ label: t("users.add"), icon: "add", onPress: openNewUser }}
            />
          )
        }
      />
    </>
  );
}
