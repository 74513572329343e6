import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

interface CreditListProps {
  title: string;
  credits: readonly { subject: string; attribution: string }[];
}

export function CreditList({ title, credits }: CreditListProps) {
  return (
    <Section title={title}>
      <RowGroup>
        {credits.map(({ subject, attribution }) => (
          <ListRow key={subject} label={subject} description={attribution} />
        ))}
      </RowGroup>
    </Section>
  );
}
