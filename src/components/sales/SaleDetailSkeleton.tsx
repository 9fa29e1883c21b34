import type { ReactElement } from "react";

import { Card } from "../common/Card";
import { WrapRow } from "../common/WrapRow";
import { Skeleton } from "../feedback/Skeleton";

export function SaleDetailSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton width="55%" height={20} />
        <Skeleton width="70%" />
        <Skeleton width="40%" height={22} />
      </Card>
      <WrapRow columnCount={3}>
        <Skeleton height={96} />
        <Skeleton height={96} />
        <Skeleton height={96} />
      </WrapRow>
      <Card>
        <Skeleton height={28} />
        <Skeleton height={28} />
        <Skeleton height={28} />
        <Skeleton height={28} />
      </Card>
    </>
  );
}
