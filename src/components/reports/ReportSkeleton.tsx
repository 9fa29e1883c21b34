import type { ReactElement } from "react";

import { radii } from "../../constants/theme";
import { WrapRow } from "../common/WrapRow";
import { Skeleton, SkeletonGroup } from "../feedback/Skeleton";

export function ReportSkeleton(): ReactElement {
  const tile = <Skeleton height={71} borderRadius={radii.card} />;
  return (
    <SkeletonGroup>
      <WrapRow columnCount={3}>
        {tile}
        {tile}
        {tile}
        {tile}
        {tile}
      </WrapRow>
      <Skeleton height={290} borderRadius={radii.card} />
    </SkeletonGroup>
  );
}
