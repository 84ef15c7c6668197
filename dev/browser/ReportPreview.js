import { useEffect, useEffectEvent } from 'react';

import { readBlob } from './blobs.js';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0, backgroundColor: 'white' };

export function ReportPreview({ uri, accessibilityLabel, onError }) {
  const reportError = useEffectEvent(onError);

  // An iframe has no error event, so a missing file is detected by reading it.
  useEffect(() => {
    readBlob(uri).catch((error) => reportError(error));
  }, [uri]);

  // The sandbox turns scripts off, as the phone's WebView does.
  return <iframe key={uri} src={uri} title={accessibilityLabel} sandbox="" style={FRAME_STYLE} />;
}
