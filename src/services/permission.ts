/** The system prompt can be shown again after "denied"; "blocked" changes only in Settings. */
export type PermissionStatus = "undetermined" | "granted" | "denied" | "blocked";

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt and resolves with the resulting status. */
  requestAccess(): Promise<PermissionStatus>;
}
