import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ShopDetail } from "../../api/generated";
import { radii } from "../../constants/theme";
import { toServerAttachment } from "../../utils/attachments";
import { formatPhone } from "../../utils/formatValues";
import { AppText } from "../common/AppText";
import { CallButton } from "../common/CallButton";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { RowCardSkeleton } from "../feedback/RowCardSkeleton";
import { Skeleton } from "../feedback/Skeleton";
import { ZoomablePhoto } from "../media/ZoomablePhoto";
import { ShopMap } from "./ShopMap";

const MAP_HEIGHT = 132;

interface Props {
  shop: ShopDetail;
  /** The owner's sign-in number. */
  phone: string;
  hasCallButtons?: boolean;
}

export function ShopDetails({ shop, phone, hasCallButtons }: Props): ReactElement {
  const { t } = useTranslation();
  const { secondaryPhone } = shop;
  return (
    <>
      <ZoomablePhoto
        attachment={toServerAttachment(shop.photoUrl)}
        label={t("photoSubjects.shop.title")}
        placeholderIcon="storefront"
      />
      <RowGroup>
        <ListRow
          title={shop.shopName}
          subtitle={shop.ownerName}
          end={hasCallButtons && <CallButton name={shop.ownerName} phone={phone} />}
        >
          <AppText variant="caption">{formatPhone(phone)}</AppText>
          <AppText variant="caption">
            {shop.address} {shop.pincode}
          </AppText>
        </ListRow>
        {secondaryPhone !== null && (
          <ListRow
            title={formatPhone(secondaryPhone)}
            subtitle={t("shop.secondaryPhone")}
            end={
              hasCallButtons && (
                <CallButton name={formatPhone(secondaryPhone)} phone={secondaryPhone} />
              )
            }
          />
        )}
      </RowGroup>
      <ShopMap location={shop} height={MAP_HEIGHT} />
    </>
  );
}

export function ShopDetailsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={160} borderRadius={radii.card} />
      <RowCardSkeleton />
      <Skeleton height={MAP_HEIGHT} borderRadius={radii.card} />
    </>
  );
}
