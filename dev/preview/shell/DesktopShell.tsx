import type { ReactElement } from "react";

import { DeviceSettings } from "./DeviceSettings";
import { NotificationButton } from "./NotificationButton";
import { useDeviceValue } from "./useDeviceValue";
import { useLatestOtp } from "./useLatestOtp";
import { usePolledList } from "./usePolledList";

const FRAME_NAME = "app";
const LOGIN_POLL_INTERVAL_MS = 5000;

interface TestLogin {
  phone: string;
  name: string;
  role: string;
  status: string;
}

function toNationalNumber(phone: string): string {
  return phone.replace("+91", "");
}

function TestLoginTable(): ReactElement {
  const logins = usePolledList<TestLogin>("/dev/logins", LOGIN_POLL_INTERVAL_MS);
  if (!logins) return <p>Waiting for the API.</p>;
  return (
    <table>
      <tbody>
        {logins.map(({ phone, name, role, status }) => (
          <tr key={phone}>
            <td>
              <code>{toNationalNumber(phone)}</code>
            </td>
            <td>{name}</td>
            <td>{`${status === "active" ? "" : status} ${role.replace("_", " ")}`}</td>
            <td>
              <a href={`/?login=${toNationalNumber(phone)}`} target={FRAME_NAME}>
                Open
              </a>
            </td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

function LatestOtp(): ReactElement {
  const otp = useLatestOtp();
  if (!otp) return <p>Request a code in the app and it appears here.</p>;
  return (
    <p>
      <code className="otp">{otp.code}</code> sent to {toNationalNumber(otp.phone)}
    </p>
  );
}

function NotificationTray(): ReactElement {
  const notifications = useDeviceValue("shownNotifications");
  return (
    <>
      {notifications.length === 0 && <p>Empty.</p>}
      {notifications.map((notification) => (
        <NotificationButton key={notification.identifier} notification={notification} />
      ))}
    </>
  );
}

export function DesktopShell(): ReactElement {
  return (
    <main className="shell">
      <iframe title="TyreSetu" name={FRAME_NAME} src={window.location.href} />
      <aside className="panel">
        <h1>TyreSetu browser preview</h1>
        <h2>Latest passcode</h2>
        <LatestOtp />
        <h2>Test logins</h2>
        <TestLoginTable />
        <p>Any other mobile number opens Registration.</p>
        <h2>Simulated phone</h2>
        <DeviceSettings />
        <h2>Notification tray</h2>
        <NotificationTray />
      </aside>
    </main>
  );
}
