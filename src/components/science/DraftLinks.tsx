import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../domain/format/formatDate';
import { getTaxonName } from '../../../domain/science/taxon';
import { region } from '../../../region/region';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServices } from '../../hooks/useServices';
import { joinFacts } from '../../i18n/describePlace';
import { isResumableDraft } from '../../services/field/drafts/draft';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** The observations that the user started and has not submitted. */
export function DraftLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useServices().field.observing.drafts;
  const drafts = usePersistedValue(store).filter(isResumableDraft);
  if (drafts.length === 0) return null;
  return (
    <RowGroup>
      {drafts.map(({ id, projectId, taxon, occurredAt }) => (
        <ListRow
          key={id}
          icon="pencil-outline"
          iconColor="caution"
          label={t('science.project.continueDraft')}
          description={joinFacts([
            taxon && getTaxonName(taxon),
            formatDateTime(occurredAt, region.timeZone),
          ])}
          onPress={() => navigation.navigate('ObservationForm', { projectId })}
        />
      ))}
    </RowGroup>
  );
}
