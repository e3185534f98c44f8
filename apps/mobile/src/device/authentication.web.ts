import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { OwnerPrompt } from '@/domain/lock';
import { preferences } from './preferences';

const CREDENTIAL_KEY = 'lock-credential';

export async function canAuthenticate(): Promise<boolean> {
  return (await globalThis.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable()) ?? false;
}

/** The browser rejects unless it has verified the user. There is no server, so no signature is checked. */
export async function authenticate({ enrol }: OwnerPrompt): Promise<boolean> {
  const challenge = crypto.getRandomValues(new Uint8Array(32));
  if (!enrol) {
    const id = Uint8Array.from(hexToBytes(String(await preferences.read(CREDENTIAL_KEY))));
    const assertion = await navigator.credentials.get({
      publicKey: {
        challenge,
        userVerification: 'required',
        allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
      },
    });
    return assertion !== null;
  }

  const name = document.title;
  const credential = await navigator.credentials.create({
    publicKey: {
      challenge,
      rp: { name },
      user: { id: Uint8Array.of(1), name, displayName: name },
      // ES256 and RS256.
      pubKeyCredParams: [-7, -257].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: { authenticatorAttachment: 'platform', userVerification: 'required' },
    },
  });
  if (!(credential instanceof PublicKeyCredential)) return false;
  await preferences.write(CREDENTIAL_KEY, bytesToHex(new Uint8Array(credential.rawId)));
  return true;
}
