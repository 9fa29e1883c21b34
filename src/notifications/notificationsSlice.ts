import { createAction, createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import type { ReminderItem } from "../api/generated";
import { sessionEnded, sessionStarted } from "../store/sessionSlice";

const MAX_ALERT_HISTORY_LENGTH = 300;

interface NotificationsState {
  /** Identifies this installation to the server. It outlives each session. */
  installationId: string | null;
  /** The reminders that the server has for this user, without those of unsynced follow-ups. */
  confirmedReminders: ReminderItem[];
  /** The notifications that this phone has shown or scheduled, oldest first. */
  alertIdentifiers: string[];
  isPermissionCardDismissed: boolean;
}

const initialState: NotificationsState = {
  installationId: null,
  confirmedReminders: [],
  alertIdentifiers: [],
  isPermissionCardDismissed: false,
};

export const notificationPermissionGranted = createAction("notifications/permissionGranted");

export const notificationsSlice = createSlice({
  name: "notifications",
  initialState,
  reducers: {
    installationIdGenerated(state, { payload }: PayloadAction<string>) {
      state.installationId = payload;
    },
    remindersConfirmed(state, { payload }: PayloadAction<ReminderItem[]>) {
      state.confirmedReminders = payload;
    },
    alertsRecorded(state, { payload: identifiers }: PayloadAction<string[]>) {
      const others = state.alertIdentifiers.filter((other) => !identifiers.includes(other));
      state.alertIdentifiers = [...others, ...identifiers].slice(-MAX_ALERT_HISTORY_LENGTH);
    },
    alertCancelled(state, { payload: identifier }: PayloadAction<string>) {
      state.alertIdentifiers = state.alertIdentifiers.filter((other) => other !== identifier);
    },
    permissionCardDismissed(state) {
      state.isPermissionCardDismissed = true;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), ({ installationId }) => ({
      ...initialState,
      installationId,
    }));
  },
});

export const {
  installationIdGenerated,
  remindersConfirmed,
  alertsRecorded,
  alertCancelled,
  permissionCardDismissed,
} = notificationsSlice.actions;
