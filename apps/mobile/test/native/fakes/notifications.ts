import { jest } from '@jest/globals';
import { Platform } from 'react-native';

export const SchedulableTriggerInputTypes = { CALENDAR: 'calendar', DATE: 'date' };
export const AndroidImportance = { NONE: 2, DEFAULT: 5 };

/** The system's side: `answer` is what the user will say when asked. */
export const system = {};
export const pending = new Map();

export function resetNotifications() {
  Object.assign(system, { status: 'undetermined', answer: 'granted', channel: null, channelMuted: false });
  pending.clear();
}
resetNotifications();

export const setNotificationHandler = () => undefined;

export async function setNotificationChannelAsync(id, channel) {
  system.channel = { id, ...channel, ...(system.channelMuted && { importance: AndroidImportance.NONE }) };
  return system.channel;
}

export async function getPermissionsAsync() {
  // Android reports "denied" before it has asked.
  return { status: Platform.OS === 'android' && system.status === 'undetermined' ? 'denied' : system.status };
}

export async function requestPermissionsAsync() {
  const canAsk = system.status === 'undetermined' && (Platform.OS === 'ios' || system.channel);
  if (canAsk) system.status = system.answer;
  return getPermissionsAsync();
}

export const scheduleNotificationAsync = jest.fn(async (request) => {
  if (Platform.OS === 'android' && request.trigger.type === 'calendar')
    throw new Error('Unsupported trigger');
  // Past its limit iOS drops a request without a word.
  if (pending.size < 64 || pending.has(request.identifier)) pending.set(request.identifier, request);
  return request.identifier;
});

export const getAllScheduledNotificationsAsync = async () => [...pending.values()];
export const cancelScheduledNotificationAsync = async (identifier) => void pending.delete(identifier);
