import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, floatingShadow, radii, spacing } from '../../theme';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { SearchBox } from '../common/SearchBox';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useMapChoices } from './useMapChoices';

interface MapSearchBarProps {
  query: string;
  onChangeQuery(query: string): void;
}

/** The search box beside the Map/List switch. */
export function MapSearchBar({ query, onChangeQuery }: MapSearchBarProps) {
  const { t } = useTranslation();
  const { choices, updateChoices } = useMapChoices();
  const otherView = choices.view === 'map' ? 'list' : 'map';
  return (
    <Row align="stretch" style={styles.bar}>
      <Column fills>
        <SearchBox
          label={t('map.search.label')}
          placeholder={t('map.search.placeholder')}
          value={query}
          onChangeText={onChangeQuery}
          isFloating
        />
      </Column>
      {query === '' && (
        <Touchable
          aria-label={t(`map.views.${otherView}.action`)}
          onPress={() => updateChoices({ view: otherView })}
          style={styles.viewSwitch}
        >
          <Icon name={otherView === 'map' ? 'map-outline' : 'format-list-bulleted'} color="white" />
          <Text variant="badge" color="white" maxFontSizeMultiplier={1.2}>
            {t(`map.views.${otherView}.name`)}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 8, paddingHorizontal: spacing.mapInset },
  viewSwitch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    borderRadius: radii.panel,
    backgroundColor: colors.action,
    ...floatingShadow,
  },
});
