import { expect, test } from 'vitest';

import { html } from './html.js';

test('escapes interpolated text', () => {
  expect(html`<p>${'<b> & "c"'}</p>`.source).toBe('<p>&lt;b&gt; &amp; &quot;c&quot;</p>');
});

test('does not escape nested markup twice', () => {
  expect(html`<p>${html`<b>${'&'}</b>`}</p>`.source).toBe('<p><b>&amp;</b></p>');
});

test('concatenates the elements of an array', () => {
  expect(html`<p>${['<', html`<b>1</b>`, 0]}</p>`.source).toBe('<p>&lt;<b>1</b>0</p>');
});

test('keeps the indentation of interpolated text', () => {
  expect(html`<p>${'a\n  b'}</p>`.source).toBe('<p>a\n  b</p>');
});
