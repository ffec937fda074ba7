import { html } from '@/ui/documents/layout/html';

describe('html', () => {
  it('escapes an interpolated string', () => {
    const text = `<b>"Tom" & 'Co'</b>`;

    expect(html`<p>${text}</p>`.source).toBe(
      '<p>&lt;b&gt;&quot;Tom&quot; &amp; &#39;Co&#39;&lt;/b&gt;</p>',
    );
  });

  it('escapes the strings in a list, and not its markup', () => {
    const children = ['<', html`<b>${'&'}</b>`];

    expect(html`<p>${children}</p>`.source).toBe('<p>&lt;<b>&amp;</b></p>');
  });

  it('omits false and null, and keeps zero', () => {
    expect(html`<p>${false}${null}${0}</p>`.source).toBe('<p>0</p>');
  });
});
