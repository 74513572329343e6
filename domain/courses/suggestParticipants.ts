import type { UserWithProfile } from '../accounts/user';
import { isSameParticipant, type Participant, type Registration } from './registration';

const MAX_SUGGESTIONS = 6;

export interface ParticipantSuggestion extends Participant {
  isAccountHolder: boolean;
}

/** The user, then the people they registered most recently, without those already in the course. */
export function suggestParticipants(
  user: UserWithProfile,
  registrations: Registration[],
  courseId: string,
): ParticipantSuggestion[] {
  const accountHolder = { participantName: user.fullName, participantDob: user.dob };
  const candidates: Participant[] = [accountHolder, ...[...registrations].reverse()];
  const excluded: Participant[] = registrations.filter(
    ({ eventId, status }) => eventId === courseId && status !== 'cancelled',
  );

  const suggestions: ParticipantSuggestion[] = [];
  for (const candidate of candidates) {
    if ([...excluded, ...suggestions].some(other => isSameParticipant(other, candidate))) continue;
    const { participantName, participantDob } = candidate;
    const isAccountHolder = candidate === accountHolder;
    suggestions.push({ participantName, participantDob, isAccountHolder });
  }
  return suggestions.slice(0, MAX_SUGGESTIONS);
}
