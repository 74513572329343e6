import { isUpcoming, type Registration } from './registration';

function compareByStart(first: Registration, second: Registration): number {
  return (
    Date.parse(first.course.start) - Date.parse(second.course.start) ||
    first.participantName.localeCompare(second.participantName)
  );
}

/** Upcoming registrations, soonest first, and then past and cancelled ones, latest first. */
export function sortRegistrations(registrations: Registration[], now: Date): Registration[] {
  const sorted = [...registrations].sort(compareByStart);
  return [
    ...sorted.filter(registration => isUpcoming(registration, now)),
    ...sorted.filter(registration => !isUpcoming(registration, now)).reverse(),
  ];
}
