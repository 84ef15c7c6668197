import { fireEvent, render, screen } from '@testing-library/react-native';

import { ReportPreview } from './ReportPreview.js';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const HTML_URI = 'file:///documents/reports/1/report.html';

function renderWebView({ onError = jest.fn() } = {}) {
  render(<ReportPreview uri={HTML_URI} accessibilityLabel="Report preview" onError={onError} />);
  return screen.getByLabelText('Report preview');
}

function buildErrorEvent() {
  return { preventDefault: jest.fn(), nativeEvent: { description: 'net::ERR_FILE_NOT_FOUND' } };
}

test('loads the file, which a WebView refuses by default', () => {
  expect(renderWebView().props).toMatchObject({
    source: { uri: HTML_URI },
    originWhitelist: ['file://*'],
    allowFileAccess: true,
  });
});

test('runs no script', () => {
  expect(renderWebView()).toHaveProp('javaScriptEnabled', false);
});

test.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'reports the %s event as an Error that names the file',
  (eventName) => {
    const onError = jest.fn();

    fireEvent(renderWebView({ onError }), eventName, buildErrorEvent());

    expect(onError.mock.lastCall[0].message).toContain(HTML_URI);
  },
);

test('suppresses the error page of the library', () => {
  const event = buildErrorEvent();

  fireEvent(renderWebView(), 'error', event);

  expect(event.preventDefault).toHaveBeenCalledTimes(1);
});
