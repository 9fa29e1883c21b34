import type { LocationFix, LocationProvider } from "../../src/services/location";
import { FakePermission } from "./FakePermission";

export class FakeLocationProvider implements LocationProvider {
  readonly permission = new FakePermission();
  areServicesEnabled = true;
  /** Reported to each new watcher. Null simulates a phone that has no fix yet. */
  fix: LocationFix | null = { lat: 18.6298, lng: 73.7997, accuracyM: 12 };
  readonly watchers = new Set<(fix: LocationFix) => void>();

  emitFix(fix: LocationFix): void {
    this.fix = fix;
    this.watchers.forEach((onFix) => onFix(fix));
  }

  async enableServices(): Promise<boolean> {
    return this.areServicesEnabled;
  }

  async watchPosition(onFix: (fix: LocationFix) => void): Promise<() => void> {
    this.watchers.add(onFix);
    if (this.fix) onFix(this.fix);
    return () => void this.watchers.delete(onFix);
  }
}
