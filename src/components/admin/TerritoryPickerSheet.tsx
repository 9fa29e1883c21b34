import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TerritoryDetail } from "../../api/generated";
import { useTerritoryPagesInfiniteQuery } from "../../api/pagedApi";
import { useSearch } from "../../hooks/useSearch";
import { usePagedList } from "../../hooks/sync/usePagedList";
import { Icon } from "../common/Icon";
import { SearchBar } from "../common/SearchBar";
import { Sheet } from "../common/Sheet";
import { EmptyState } from "../feedback/EmptyState";
import { NoMatchesState } from "../feedback/NoMatchesState";
import { PickerOptions, type PickerProps } from "./PickerOptions";

/** Chooses one territory. The search and the paging run on the server. */
export function TerritoryPickerSheet(props: PickerProps<TerritoryDetail>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t("common.territory")}>
      <TerritoryPicker {...props} />
    </Sheet>
  );
}

function TerritoryPicker(picker: PickerProps<TerritoryDetail>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useSearch();
  const query = useTerritoryPagesInfiniteQuery({ search: search.query });
  const list = usePagedList(query);

  function openTerritoryForm(): void {
    picker.onClose();
    navigation.navigate("TerritoryForm");
  }

  return (
    <>
      <SearchBar {...search.inputProps} placeholder={t("territories.search")} />
      <PickerOptions
        {...picker}
        list={list}
        hasNextPage={query.hasNextPage}
        describeItem={() => ({ start: <Icon name="location-outline" tone="neutral" /> })}
        emptyState={
          search.query ? (
            <NoMatchesState onClear={search.clearText} />
          ) : (
            <EmptyState
              icon="map-outline"
              title={t("territories.emptyTitle")}
              action={{
                label: t("setup.steps.hasTerritory"),
                icon: "add",
                onPress: openTerritoryForm,
              }}
            />
          )
        }
      />
    </>
  );
}
