import type { FastifyInstance } from 'fastify';
import type { MemoryState } from './memoryState';

export function registerPlaceHandlers(_server: FastifyInstance, _state: MemoryState) {
  return {};
}
