// Signed content and photo files never change, so each is loaded once while a screen shows it. A
// failed download is retried after the next successful sync.
import { useQuery } from '@tanstack/react-query';

import { useSession } from '../context/SessionContext.js';
import { loadPhotoFile, loadSignedContent } from '../sync/downloads.js';
import { DOWNLOAD_KEY } from './queries.js';

export function useDownloadQuery(key, loadData, options) {
  return useQuery({
    queryKey: [DOWNLOAD_KEY, ...key],
    queryFn: loadData,
    staleTime: Infinity,
    ...options,
  });
}

/** The key has the `contentHash`, because another phone's earlier completion can replace this one's. */
export function useSignedContent({ id, contentHash }) {
  const session = useSession();
  return useDownloadQuery(['signedContent', id, contentHash], () => loadSignedContent(session, id));
}

/** `data` is the URI of the photo's file. A photo of signed content has no `localUri`. */
export function usePhotoFile({ id, localUri }) {
  const session = useSession();
  const { getUri } = session.fileStorage;
  return useDownloadQuery(['photo', id], async () => getUri(await loadPhotoFile(session, id)), {
    placeholderData: localUri ? getUri(localUri) : undefined,
  });
}
