import dayjs from 'dayjs';

import { unwrapResponse } from '@/api/client';
import { useTransferApi } from '@/hooks/profile/useTransferApi';
import { useBlockingAction, type BlockingAction } from '@/hooks/useBlockingAction';
import { useServices } from '@/services/ServicesProvider';
import { useActions, useUnsyncedCount } from '@/store';

export function useExportPlaces(): BlockingAction {
  const api = useTransferApi();
  const { files, getCurrentTime } = useServices();
  const { refreshData } = useActions();
  const unsyncedCount = useUnsyncedCount();

  return useBlockingAction('Your places weren’t exported', async () => {
    // The server writes the file, so it must first receive the queued changes.
    if (unsyncedCount > 0) await refreshData();
    const featureCollection = await unwrapResponse(api.GET('/me/export'));
    await files.exportFile({
      name: `pinfolk-places-${dayjs(getCurrentTime()).format('YYYY-MM-DD')}.geojson`,
      mimeType: 'application/geo+json',
      text: JSON.stringify(featureCollection, null, 2),
    });
  });
}
