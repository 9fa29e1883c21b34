import { type ComponentProps, type ReactElement, useState } from "react";

import { LiveFormLoader } from "../../forms/LiveFormLoader";

/** Passes on the first loaded data only, so that a later refetch cannot remove a half-filled form. */
export function FormLoader<Data>({
  resource,
  ...props
}: ComponentProps<typeof LiveFormLoader<Data>>): ReactElement {
  const [data, setData] = useState(resource.data);
  if (data === undefined && resource.data !== undefined) setData(resource.data);
  return <LiveFormLoader {...props} resource={{ ...resource, data }} />;
}
