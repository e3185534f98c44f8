import type * as native from './reminders';

// A browser cannot schedule a notification, and the plan screen says so.
export const reminderPermission: typeof native.reminderPermission = async () => 'unavailable';
export const askReminderPermission: typeof native.askReminderPermission = async () => undefined;
export const replaceReminders: typeof native.replaceReminders = async () => undefined;
export const openSystemSettings: typeof native.openSystemSettings = async () => undefined;
