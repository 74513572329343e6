import type { License } from '../../../domain/licenses/license';
import type { TagSubmission } from '../../../domain/tags/turkeyTag';
import { DetailRow } from '../common/DetailRow';
import { RowGroup } from '../common/RowGroup';
import { listTagFacts } from './listTagFacts';

export function TagFacts({ tag, license }: { tag: TagSubmission; license: License | undefined }) {
  return (
    <RowGroup>
      {listTagFacts(tag, license).map(fact => (
        <DetailRow key={fact.label} {...fact} />
      ))}
    </RowGroup>
  );
}
