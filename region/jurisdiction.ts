import type { Jurisdiction } from '../domain/tags/checkTag';
import { stateBoundary } from './boundary';
import { region } from './region';

export const jurisdiction: Jurisdiction = {
  name: region.name,
  timeZone: region.timeZone,
  boundary: stateBoundary,
};
