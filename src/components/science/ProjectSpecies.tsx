import { useTranslation } from 'react-i18next';
import type { Project } from '../../../domain/science/project';
import { getTaxonName } from '../../../domain/science/taxon';
import { AttributeTag } from '../common/AttributeTag';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { useProjectTaxa } from './useProjectTaxa';

const MAX_SHOWN_COUNT = 12;

export function ProjectSpecies({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { taxa } = useProjectTaxa(project);
  if (taxa.length === 0) return null;
  return (
    <Section title={t('science.project.lookFor')}>
      <Row wraps>
        {taxa.slice(0, MAX_SHOWN_COUNT).map(taxon => (
          <AttributeTag key={taxon.id} label={getTaxonName(taxon)} />
        ))}
        {taxa.length > MAX_SHOWN_COUNT && (
          <Text variant="caption">
            {t('science.project.moreSpecies', { count: taxa.length - MAX_SHOWN_COUNT })}
          </Text>
        )}
      </Row>
    </Section>
  );
}
