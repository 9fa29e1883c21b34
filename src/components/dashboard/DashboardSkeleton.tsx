import type { ReactElement } from "react";

import { radii } from "../../constants/theme";
import { WrapRow } from "../common/WrapRow";
import { RowCardSkeleton } from "../feedback/RowCardSkeleton";
import { Skeleton } from "../feedback/Skeleton";

export function DashboardSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={124} borderRadius={radii.pointsCard} />
      <RowCardSkeleton />
      <Skeleton width="25%" height={20} />
      <TileRowSkeleton columnCount={2} />
      <TileRowSkeleton columnCount={3} />
      <Skeleton width="25%" height={20} />
      <TileRowSkeleton columnCount={3} />
    </>
  );
}

function TileRowSkeleton({ columnCount }: { columnCount: 2 | 3 }): ReactElement {
  return (
    <WrapRow columnCount={columnCount}>
      {Array.from({ length: columnCount }, (_, index) => (
        <Skeleton key={index} height={70} borderRadius={radii.card} />
      ))}
    </WrapRow>
  );
}
