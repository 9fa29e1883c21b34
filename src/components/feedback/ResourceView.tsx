import type { ReactElement } from "react";

import type { Resource } from "../../types/resource";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { ErrorState } from "./ErrorState";
import { SkeletonGroup } from "./Skeleton";

interface Props<Data> {
  resource: Resource<Data>;
  skeleton: ReactElement;
  children: (data: Data) => ReactElement;
}

/** Fills a screen's body with the data, or with its error state or skeleton when there is none. */
export function ResourceView<Data>({ resource, skeleton, children }: Props<Data>): ReactElement {
  const { data, error, refetch } = resource;
  if (data !== undefined) return children(data);
  return (
    <ScreenScrollView>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonGroup>{skeleton}</SkeletonGroup>
      )}
    </ScreenScrollView>
  );
}
