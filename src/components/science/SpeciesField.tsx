import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '../../../domain/science/project';
import { getTaxonName, type Taxon } from '../../../domain/science/taxon';
import { createTaxonSearch } from '../../../domain/science/taxonSearch';
import { PickerField } from '../common/PickerField';
import { SpeciesPicker } from './SpeciesPicker';
import { useProjectTaxa } from './useProjectTaxa';

interface SpeciesFieldProps {
  project: Project | undefined;
  value: Taxon | null;
  error: string | undefined;
  onChange(taxon: Taxon): void;
}

export function SpeciesField({ project, value, error, onChange }: SpeciesFieldProps) {
  const { t } = useTranslation();
  const { state, taxa } = useProjectTaxa(project);
  const searchTaxa = useMemo(() => createTaxonSearch(taxa), [taxa]);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <PickerField
        label={t('science.fields.taxonId')}
        icon="magnify"
        value={value ? getTaxonName(value) : undefined}
        placeholder={t('science.species.choose')}
        hint={value?.commonName ? value.scientificName : undefined}
        error={error}
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible && (
        <SpeciesPicker
          state={state}
          searchTaxa={searchTaxa}
          selectedId={value?.id}
          onSelect={taxon => {
            setIsPickerVisible(false);
            onChange(taxon);
          }}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
