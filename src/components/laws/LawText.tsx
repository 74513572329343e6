import { splitParagraphs } from '../../../domain/laws/highlights';
import { Column } from '../common/Column';
import { Text } from '../common/Text';
import { Highlights } from './Highlights';

/** A section's whole text. */
export function LawText({ body, prefixes = [] }: { body: string; prefixes?: readonly string[] }) {
  return (
    <Column gap={10}>
      {splitParagraphs(body).map((paragraph, index) => (
        <Text key={index} selectable>
          <Highlights text={paragraph} prefixes={prefixes} />
        </Text>
      ))}
    </Column>
  );
}
