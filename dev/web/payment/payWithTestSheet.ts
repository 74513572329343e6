import type { Pay } from '../../../src/device/Pay';

export const payWithTestSheet: Pay = async () => 'cancelled';
