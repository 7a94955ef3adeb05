import { expect, test } from 'vitest';

import { sanitizeMailHtml, scopeMailHtml } from './sanitize-html.ts';

test.each([
  '<script>alert(1)</script>',
  '<img src=x onerror="alert(1)">',
  '<a href=" javascript:alert(1)">Link</a>',
  '<svg onload="alert(1)"></svg>',
  '<iframe srcdoc="<script>alert(1)</script>"></iframe>',
])('%s keeps no script', (html) => {
  expect(sanitizeMailHtml(html)).not.toContain('alert');
});

test.each([
  '<link rel="stylesheet" href="https://tracker.example/a.css">',
  '<meta http-equiv="refresh" content="0;url=https://tracker.example">',
  '<form action="https://tracker.example"><input></form>',
  '<table background="https://tracker.example/a.png"></table>',
  '<p style="background:url(https://tracker.example/a.png)">Text</p>',
  String.raw`<p style="background:u\72l('https://tracker.example/a.png')">Text</p>`,
  `<p style="background:image-set('https://tracker.example/a.png' 1x)">Text</p>`,
  '<style>@import "https://tracker.example/a.css";</style>',
  '<style>@font-face{font-family:a;src:url(https://tracker.example/a)}</style>',
  '<style>@media screen{p{--a:url(https://tracker.example/a);background:var(--a)}}</style>',
])('%s loads nothing', (html) => {
  expect(sanitizeMailHtml(html)).not.toContain('tracker.example');
});

test('an escape in CSS cannot close the style element', () => {
  expect(sanitizeMailHtml(String.raw`<style>p{content:"\3c/style>\3cimg src=x>"}</style>`)).not.toContain(
    '<img',
  );
});

test('a remote image has no src until the app gives it one', () => {
  expect(sanitizeMailHtml('<img width="1" src="http://cdn.example/a.png">')).toBe(
    '<img data-remote-src="https://cdn.example/a.png" width="1" />',
  );
});

test('tables, inline styles and media queries stay', () => {
  const html =
    '<style>@media (max-width:600px){.a>b{width:100%!important}}</style><table width="600"><tr><td class="a" style="color:#333">Text</td></tr></table>';

  expect(sanitizeMailHtml(html)).toBe(html);
});

test('a selector keeps the conditions that limit what it hides', () => {
  const html = sanitizeMailHtml('<style>* img[tabindex="0"] + div {display:none}</style><div>Text</div>');

  expect(html).toBe('<style>* img[tabindex="0"]+div{display:none}</style><div>Text</div>');
});

test.each([
  ['p,.note{color:red}', '.q p,.q .note{color:red}'],
  ['html>body{color:red}', '.q {color:red}'],
  ['body~p{display:none}', '.q p{display:none}'],
  ['@media print{p{color:red}}', '@media print{.q p{color:red}}'],
])('the rule %s of a quote stays within it', (css, expected) => {
  expect(scopeMailHtml(`<style>${css}</style>`, '.q')).toBe(`<style>${expected}</style>`);
});
