import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

async function isBanned(code) {
  const [{ messages }] = await eslint.lintText(code, { filePath: 'apps/mobile/src/device/example.ts' });
  return messages.some(({ ruleId }) => ruleId === 'no-restricted-syntax');
}

test.each([
  'fetch(url);',
  'globalThis.fetch(url);',
  'new XMLHttpRequest();',
  'new WebSocket(url);',
  'navigator.sendBeacon(url);',
  'File.downloadFileAsync(url, file);',
  'file.upload(url);',
  '(await load()).getExpoPushTokenAsync();',
  'const { getDevicePushTokenAsync } = notifications;',
  'notifications.subscribeToTopicAsync(topic);',
  'notifications.setAutoServerRegistrationEnabledAsync(true);',
  "import { getRandomBytes as random } from 'expo-crypto';",
  'database.withExclusiveTransactionAsync(work);',
])('lint bans %s', async (code) => {
  expect(await isBanned(code)).toBe(true);
});

test('lint allows the safe neighbours of those names', async () => {
  expect(await isBanned('getRandomBytesAsync(32); query.refetch();')).toBe(false);
});
