import { jest } from '@jest/globals';

export const SecurityLevel = { NONE: 0, SECRET: 1 };

/** Who holds the phone, and whether it has a passcode. */
export const holder = { isOwner: true, hasPasscode: true };

export const getEnrolledLevelAsync = async () =>
  holder.hasPasscode ? SecurityLevel.SECRET : SecurityLevel.NONE;
export const authenticateAsync = jest.fn(async () => ({ success: holder.hasPasscode && holder.isOwner }));
export const cancelAuthenticate = jest.fn(async () => undefined);
