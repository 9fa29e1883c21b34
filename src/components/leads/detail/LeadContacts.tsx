import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../../hooks/sync/useAccount";
import type { LeadRecord } from "../../../sync/records";
import { Avatar } from "../../common/Avatar";
import { CallButton } from "../../common/CallButton";
import { ListRow } from "../../common/ListRow";
import { RowGroup } from "../../common/RowGroup";

/** The lead's expert and dealer, without the signed-in user. */
export function LeadContacts({ lead }: { lead: LeadRecord }): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const contacts = [
    { id: lead.expertId, role: t("roles.expert"), name: lead.expertName, phone: lead.expertPhone },
    {
      id: lead.dealerId,
      role: t("roles.dealer"),
      name: lead.dealerName ?? "",
      phone: lead.dealerPhone,
    },
  ].filter(({ id }) => id !== null && id !== account.id);
  if (contacts.length === 0) return null;
  return (
    <RowGroup>
      {contacts.map(({ role, name, phone }) => (
        <ListRow
          key={role}
          title={name}
          subtitle={role}
          start={<Avatar name={name} />}
          end={phone ? <CallButton name={name} phone={phone} /> : null}
        />
      ))}
    </RowGroup>
  );
}
