import type { Permission, PermissionStatus } from "../../src/services/permission";

export class FakePermission implements Permission {
  status: PermissionStatus = "granted";
  /** The user's answer to the next system prompt. */
  promptResult: PermissionStatus = "granted";

  async getStatus(): Promise<PermissionStatus> {
    return this.status;
  }

  async requestAccess(): Promise<PermissionStatus> {
    if (this.status === "undetermined" || this.status === "denied") this.status = this.promptResult;
    return this.status;
  }
}
