import { expect, test } from 'vitest';
import { buildUser } from '../../test/factories/accounts';
import { suggestParticipants } from './suggestParticipants';

const user = buildUser({ fullName: 'Test Parent' });
const child = { participantName: 'Test Child', participantDob: '2014-03-09', status: 'registered' };

function getSuggestedNames(registrations) {
  return suggestParticipants(user, registrations, 'current').map(entry => entry.participantName);
}

test('suggests the account holder, then each earlier participant once', () => {
  const registrations = ['first', 'second'].map(eventId => ({ ...child, eventId }));

  expect(getSuggestedNames(registrations)).toEqual(['Test Parent', 'Test Child']);
});

test('omits a participant who is already in the course', () => {
  expect(getSuggestedNames([{ ...child, eventId: 'current' }])).toEqual(['Test Parent']);
});

test('suggests a participant whose registration for the course was cancelled', () => {
  const registrations = [{ ...child, eventId: 'current', status: 'cancelled' }];

  expect(getSuggestedNames(registrations)).toContain('Test Child');
});
