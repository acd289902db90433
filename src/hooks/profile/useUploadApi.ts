import { createApiClient, type ApiClient } from '@/api/client';
import { useServices } from '@/services/ServicesProvider';
import { useSession } from '@/store';

const UPLOAD_TIMEOUT_MS = 60_000;

/** A client whose timeout lets a photo upload over a slow connection. */
export function useUploadApi(): ApiClient {
  const { apiUrl: baseUrl, fetch } = useServices();
  const session = useSession();
  const token = session.status === 'signedIn' ? session.token : undefined;
  return createApiClient({ baseUrl, fetch, token, timeoutMs: UPLOAD_TIMEOUT_MS });
}
