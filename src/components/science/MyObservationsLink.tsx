import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function MyObservationsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="notebook-outline"
        label={t('science.observations.title')}
        description={t('science.observations.description')}
        onPress={() => navigation.navigate('MyObservations', undefined, { pop: true })}
      />
    </RowGroup>
  );
}
