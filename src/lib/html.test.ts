import { html } from './html';

test("users' text stays text, also inside nested templates and lists", () => {
  const cells = ['<b>=1+1', '"a" & b'].map((name) => html`<td>${name}</td>`);
  expect(html`${cells}${null}${0}`.markup).toBe('<td>&lt;b&gt;=1+1</td><td>&quot;a&quot; &amp; b</td>0');
});
