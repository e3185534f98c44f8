import { jest } from '@jest/globals';

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'when-unlocked-this-device-only';
export const keychain = new Map();

export const getItemAsync = jest.fn(async (name) => keychain.get(name) ?? null);
export const setItemAsync = jest.fn(async (name, value) => void keychain.set(name, value));
