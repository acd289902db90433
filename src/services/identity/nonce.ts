import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/** The provider receives `digest` and the server `nonce`, so an identity token alone cannot sign in. */
export async function createNonce(): Promise<{ nonce: string; digest: string }> {
  const nonce = randomUUID();
  return { nonce, digest: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}
