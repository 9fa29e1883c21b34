import type { ReactElement } from "react";

import { type DeviceState, setDeviceValue } from "../deviceState";
import { useDeviceValue } from "./useDeviceValue";

const SWITCH_OPTIONS = { on: true, off: false };
const PROMPT_OPTIONS = { granted: "granted", denied: "denied", blocked: "blocked" } as const;
const PERMISSION_OPTIONS = { "not asked": "undetermined", ...PROMPT_OPTIONS } as const;
const ACCURACY_OPTIONS = { "12 m": 12, "60 m": 60, "150 m": 150 };
const BARCODE_OPTIONS = { serial: null, "EAN-13": { type: "ean13", data: "8901234567890" } };

interface SettingProps<Key extends keyof DeviceState> {
  label: string;
  name: Key;
  options: Record<string, DeviceState[Key]>;
}

function Setting<Key extends keyof DeviceState>(props: SettingProps<Key>): ReactElement {
  const { label, name, options } = props;
  return (
    <label>
      {label}
      <select
        value={JSON.stringify(useDeviceValue(name))}
        onChange={(event) => setDeviceValue(name, JSON.parse(event.target.value))}
      >
        {Object.entries(options).map(([optionLabel, value]) => (
          <option key={optionLabel} value={JSON.stringify(value)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function DeviceSettings(): ReactElement {
  return (
    <div className="settings">
      <Setting label="Network" name="isOnline" options={SWITCH_OPTIONS} />
      <Setting label="Answer to prompts" name="promptResult" options={PROMPT_OPTIONS} />
      <Setting label="Camera permission" name="cameraPermission" options={PERMISSION_OPTIONS} />
      <Setting label="Camera hardware" name="isCameraAvailable" options={SWITCH_OPTIONS} />
      <Setting label="Location permission" name="locationPermission" options={PERMISSION_OPTIONS} />
      <Setting label="Location services" name="isLocationEnabled" options={SWITCH_OPTIONS} />
      <Setting label="Notifications" name="notificationPermission" options={PERMISSION_OPTIONS} />
      <Setting label="GPS accuracy" name="locationAccuracyM" options={ACCURACY_OPTIONS} />
      <Setting label="Barcode in view" name="barcode" options={BARCODE_OPTIONS} />
      <Setting label="Banners" name="areBannersEnabled" options={SWITCH_OPTIONS} />
    </div>
  );
}
