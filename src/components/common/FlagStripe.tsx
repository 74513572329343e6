import { StyleSheet, View } from 'react-native';
import { region } from '../../../region/region';

export function FlagStripe() {
  return (
    <View aria-hidden style={styles.stripe}>
      {region.flagColors.map((backgroundColor, index) => (
        <View key={index} style={[styles.block, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stripe: { flexDirection: 'row', borderRadius: 3, overflow: 'hidden' },
  block: { width: 8, height: 16 },
});
