import type { FastifyInstance } from 'fastify';
import type { MemoryState } from './memoryState';

export function registerStoreHandlers(_server: FastifyInstance, _state: MemoryState) {
  return {};
}
