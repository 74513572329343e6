import { StyleSheet } from 'react-native';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function AgencyFooter() {
  const { data: agency } = useResource(useServices().agencyConfig);
  if (!agency) return null;
  return (
    <Column style={styles.footer}>
      <Icon name="pine-tree" color="hint" />
      <Text variant="caption" isCentered>
        {agency.agencyName}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', marginTop: 8 },
});
