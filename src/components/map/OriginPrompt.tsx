import { Card } from '../common/Card';
import { CompactPrompt } from './CompactPrompt';
import { useOriginPrompt } from './useOriginPrompt';

/** Invites a user who has no origin to share their location or choose a town. */
export function OriginPrompt() {
  const prompt = useOriginPrompt();
  return (
    <Card edge="water">
      <CompactPrompt {...prompt} />
    </Card>
  );
}
