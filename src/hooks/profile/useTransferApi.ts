import { createApiClient, type ApiClient } from '@/api/client';
import { useServices } from '@/services/ServicesProvider';
import { useActions, useSession } from '@/store';

const TRANSFER_TIMEOUT_MS = 60_000;

/** A client whose timeout lets a photo or an export transfer over a slow connection. */
export function useTransferApi(): ApiClient {
  const { apiUrl: baseUrl, fetch } = useServices();
  const session = useSession();
  const { refreshData } = useActions();
  const token = session.status === 'signedIn' ? session.token : undefined;
  return createApiClient({
    baseUrl,
    fetch,
    token,
    timeoutMs: TRANSFER_TIMEOUT_MS,
    // The pull gets the same 401, which expires the session.
    onUnauthorized: () => void refreshData(),
  });
}
