import { type ReactElement, useEffect, useState } from "react";

import { setDeviceValue } from "../deviceState";
import { DeviceSettings } from "./DeviceSettings";
import { NotificationButton } from "./NotificationButton";
import { useDeviceValue } from "./useDeviceValue";
import { useLatestOtp } from "./useLatestOtp";

/** react-native-web derives AppState from the document's visibility. */
function dispatchVisibilityChange(): void {
  document.dispatchEvent(new Event("visibilitychange"));
}

/** The dialer, the SMS composer or Settings. TyreSetu is in the background while it is mounted. */
function ExternalApp({ url }: { url: string }): ReactElement {
  useEffect(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden", configurable: true });
    dispatchVisibilityChange();
    return () => {
      Reflect.deleteProperty(document, "visibilityState");
      dispatchVisibilityChange();
    };
  }, []);

  const [scheme, phone] = url.split(":");
  return (
    <section className="panel external-app">
      <h1>{phone ? `${scheme === "tel" ? "Calling" : "SMS to"} ${phone}` : "Phone settings"}</h1>
      {!phone && <DeviceSettings />}
      <button onClick={() => setDeviceValue("externalUrl", null)}>Return to TyreSetu</button>
    </section>
  );
}

/** Shows each SMS and notification that arrives after the page has loaded. */
function Banners(): ReactElement {
  const otp = useLatestOtp();
  const notifications = useDeviceValue("shownNotifications");
  const [previousNotifications, setPreviousNotifications] = useState(notifications);
  const [bannerIdentifier, setBannerIdentifier] = useState<string>();

  const latestNotification = notifications[0];
  if (notifications !== previousNotifications) {
    setPreviousNotifications(notifications);
    const hasArrived = notifications.length > previousNotifications.length;
    setBannerIdentifier(hasArrived ? latestNotification?.identifier : undefined);
  }

  return (
    <>
      {otp && Date.parse(otp.sentAt) > performance.timeOrigin && (
        <div key={otp.sentAt} className="banner">
          <div className="notification">
            <strong>SMS to {otp.phone}</strong>
            Your TyreSetu code is {otp.code}
          </div>
        </div>
      )}
      {latestNotification && bannerIdentifier && (
        <div key={bannerIdentifier} className="banner">
          <NotificationButton notification={latestNotification} />
        </div>
      )}
    </>
  );
}

/** What the phone's operating system draws over the app. */
export function SystemOverlay(): ReactElement {
  const externalUrl = useDeviceValue("externalUrl");
  const areBannersEnabled = useDeviceValue("areBannersEnabled");
  return (
    <>
      {externalUrl && <ExternalApp url={externalUrl} />}
      {areBannersEnabled && <Banners />}
    </>
  );
}
