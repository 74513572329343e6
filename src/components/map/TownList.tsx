import { useTranslation } from 'react-i18next';
import type { Town } from '../../../domain/geo/position';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

interface TownListProps {
  towns: Town[];
  onSelect(town: Town): void;
}

export function TownList({ towns, onSelect }: TownListProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {towns.map(town => (
        <ListRow
          key={`${town.name} ${town.lat}`}
          icon="home-city-outline"
          label={town.name}
          description={t('map.county', { county: town.county })}
          onPress={() => onSelect(town)}
        />
      ))}
    </RowGroup>
  );
}
