import admin from "./en/admin.json";
import shared from "./en/lead.json";
import leads from "./en/leads.json";
import offline from "./en/offline.json";
import platform from "./en/platform.json";
import sales from "./en/sales.json";

export default { ...shared, ...platform, ...offline, ...leads, ...sales, ...admin };
