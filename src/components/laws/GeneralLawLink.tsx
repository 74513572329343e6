import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LawActivity } from '../../../domain/laws/lawSection';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

interface GeneralLawLinkProps {
  activity: LawActivity;
  description: string;
}

/** Opens the laws over the current screen, so that Back returns to it. */
export function GeneralLawLink({ activity, description }: GeneralLawLinkProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="book-open-page-variant-outline"
        iconColor="positive"
        label={t(`laws.generalLaw.${activity}`)}
        description={description}
        onPress={() => navigation.navigate('ActivityLaws', { activity })}
      />
    </RowGroup>
  );
}
