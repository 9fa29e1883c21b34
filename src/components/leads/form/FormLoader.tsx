import { type ReactElement, useState } from "react";

import { radii, sizes } from "../../../constants/theme";
import type { Resource } from "../../../types/resource";
import { Screen } from "../../common/Screen";
import { ResourceView } from "../../feedback/ResourceView";
import { Skeleton } from "../../feedback/Skeleton";

interface Props<Data> {
  title: string;
  resource: Resource<Data>;
  /** Renders a FormScreen. */
  children: (data: Data) => ReactElement;
}

/** Passes on the first loaded data only, so that a later refetch cannot remove a half-filled form. */
export function FormLoader<Data>({ title, resource, children }: Props<Data>): ReactElement {
  const [data, setData] = useState(resource.data);
  if (data === undefined && resource.data !== undefined) setData(resource.data);
  if (data !== undefined) return children(data);
  const skeleton = (
    <>
      <Skeleton height={2 * sizes.control} borderRadius={radii.card} />
      <Skeleton height={sizes.control} />
      <Skeleton height={sizes.control} />
      <Skeleton height={sizes.control} />
    </>
  );
  return (
    <Screen title={title}>
      <ResourceView resource={resource} skeleton={skeleton}>
        {children}
      </ResourceView>
    </Screen>
  );
}
