import { expect, test } from 'vitest';

import { buildResponse } from './replies.ts';

const OWN_ADDRESS = 'maya@larkspur.example';
const ORIGINAL = {
  from: 'Dana <dana@x.example>',
  to: ['Maya <MAYA@larkspur.example>', 'owen@x.example'],
  cc: ['dana@x.example'],
  replyTo: [],
  subject: 'Quote',
  text: 'One\nTwo',
  html: '',
  attachments: [{ id: 'file-id', name: 'quote.pdf' }],
  internetId: '<2@x>',
  ancestorIds: ['<1@x>'],
};

const respond = (mode, fields) => buildResponse({ ...ORIGINAL, ...fields }, mode, OWN_ADDRESS);

test('a reply goes to the sender alone, and quotes the text', () => {
  expect(respond('reply')).toMatchObject({
    to: [ORIGINAL.from],
    cc: [],
    subject: 'Re: Quote',
    text: '> One\n> Two',
  });
});

test('a reply goes to Reply-To when that differs from From', () => {
  expect(respond('reply', { replyTo: ['sales@x.example'] }).to).toEqual(['sales@x.example']);
});

test('a reply to all leaves out the own address and repeats no one', () => {
  expect(respond('replyAll')).toMatchObject({ to: [ORIGINAL.from], cc: ['owen@x.example'] });
});

test('a reply to an own mail goes to its recipients', () => {
  expect(respond('reply', { from: OWN_ADDRESS, to: ['owen@x.example'] }).to).toEqual(['owen@x.example']);
});

test('a subject gets no second prefix', () => {
  expect(respond('reply', { subject: 'RE: Quote' }).subject).toBe('RE: Quote');
});

test('a forward keeps the attachments and has no recipient', () => {
  expect(respond('forward')).toMatchObject({
    to: [],
    subject: 'Fwd: Quote',
    attachments: ORIGINAL.attachments,
  });
});

test('a forward of HTML quotes it by id, and does not attach its images again', () => {
  const response = respond('forward', {
    id: 'original-id',
    html: '<img data-attachment-id="logo-id">',
    attachments: [{ id: 'logo-id' }],
  });

  expect(response).toMatchObject({ quotedId: 'original-id', text: '', attachments: [] });
});

test('a long thread keeps its root and the parent', () => {
  const { ancestorIds } = respond('reply', {
    ancestorIds: Array.from({ length: 20 }, (_, index) => `<a${index}@x>`),
  });

  expect([ancestorIds.length, ancestorIds[0], ancestorIds.at(-1)]).toEqual([20, '<a0@x>', '<2@x>']);
});
