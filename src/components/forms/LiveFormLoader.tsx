import type { ReactElement } from "react";

import { sizes } from "../../constants/theme";
import type { Resource } from "../../types/resource";
import { Screen } from "../common/Screen";
import { ResourceView } from "../feedback/ResourceView";
import { Skeleton } from "../feedback/Skeleton";

interface Props<Data> {
  title: string;
  resource: Resource<Data>;
  /** The skeleton of the content above the fields. */
  headerSkeleton?: ReactElement;
  /** Returns a whole FormScreen. */
  children: (data: Data) => ReactElement;
}

/** Shows the loading and error states of the record that a form screen starts from. */
export function LiveFormLoader<Data>({
  title,
  resource,
  headerSkeleton,
  children,
}: Props<Data>): ReactElement {
  if (resource.data !== undefined) return children(resource.data);
  const skeleton = (
    <>
      {headerSkeleton}
      <FieldSkeleton />
      <FieldSkeleton />
      <FieldSkeleton />
    </>
  );
  return (
    <Screen title={title} hasBanner={false}>
      <ResourceView resource={resource} skeleton={skeleton}>
        {children}
      </ResourceView>
    </Screen>
  );
}

function FieldSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="35%" />
      <Skeleton height={sizes.control} />
    </>
  );
}
