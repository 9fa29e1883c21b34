import type { ReactElement } from "react";

import { radii } from "../../../constants/theme";
import { Card } from "../../common/Card";
import { RowCardSkeleton } from "../../feedback/RowCardSkeleton";
import { Skeleton } from "../../feedback/Skeleton";

export function LeadDetailSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={164} borderRadius={radii.card} />
      <Card>
        <Skeleton width="60%" height={24} />
        <Skeleton width="40%" />
        <Skeleton width="75%" height={22} />
        <Skeleton width="55%" height={22} borderRadius={radii.round} />
      </Card>
      <RowCardSkeleton />
      <RowCardSkeleton />
    </>
  );
}
