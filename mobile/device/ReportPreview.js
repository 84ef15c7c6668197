import { WebView } from 'react-native-webview';

/** Fills its parent with the HTML file at `uri`. Calls `onError(error)` if it cannot be shown. */
export function ReportPreview({ uri, accessibilityLabel, onError }) {
  function handleLoadError(event) {
    // Suppresses the library's own untranslated error page.
    event.preventDefault();
    onError(new Error(`The WebView failed to load uri "${uri}": ${event.nativeEvent.description}`));
  }

  // The system ends the renderer when memory is low, which leaves a blank view and no load error.
  function handleRendererExit() {
    onError(new Error(`The WebView renderer exited while showing uri "${uri}".`));
  }

  return (
    <WebView
      // An Android WebView cannot be reused after its renderer has exited.
      key={uri}
      source={{ uri }}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={['file://*']}
      allowFileAccess
      javaScriptEnabled={false}
      // iOS would otherwise turn report numbers into telephone links.
      dataDetectorTypes={['none']}
      textZoom={100}
      onError={handleLoadError}
      onRenderProcessGone={handleRendererExit}
      onContentProcessDidTerminate={handleRendererExit}
    />
  );
}
