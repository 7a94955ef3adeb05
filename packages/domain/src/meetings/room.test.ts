import { expect, test } from 'vitest';

import { addParticipant, createRoom, expireLeases, MAX_PARTICIPANT_COUNT, updateSpeakers } from './room.ts';

function createFullRoom() {
  const ids = Array.from({ length: MAX_PARTICIPANT_COUNT }, (_, index) => String(index));
  return ids.reduce((room, id) => addParticipant(room, { id }, true), createRoom('room'));
}

test('a full room refuses another attendee', () => {
  expect(() => addParticipant(createFullRoom(), { id: 'late' }, true)).toThrow('The meeting is full');
});

test('a participant of a full room can reconnect', () => {
  const { participants } = addParticipant(createFullRoom(), { id: '7' }, true);

  expect(participants).toHaveLength(MAX_PARTICIPANT_COUNT);
});

test('an expired lease drops the participants and the stream of its process', () => {
  const room = {
    ...createRoom('room'),
    leases: { crashed: 1000, running: 3000 },
    participants: [{ processId: 'crashed' }, { processId: 'running' }],
    live: { token: 'token', processId: 'crashed' },
  };

  expect(expireLeases(room, 2000)).toMatchObject({ participants: [{ processId: 'running' }], live: null });
});

test('an interjection does not replace the active speaker', () => {
  const speakers = { speakingIds: ['maya'], activeSpeakerId: 'maya' };

  expect(updateSpeakers(speakers, 'jonas', true).activeSpeakerId).toBe('maya');
});

test('the active speaker stays through silence', () => {
  const speakers = { speakingIds: ['maya'], activeSpeakerId: 'maya' };

  expect(updateSpeakers(speakers, 'maya', false)).toEqual({ speakingIds: [], activeSpeakerId: 'maya' });
});
