import { StyleSheet } from 'react-native';
import { Column } from '../../../src/components/common/Column';
import { Icon } from '../../../src/components/common/Icon';
import { IconDisc } from '../../../src/components/common/IconDisc';
import { Text } from '../../../src/components/common/Text';
import { Touchable } from '../../../src/components/common/Touchable';
import { colors, radii } from '../../../src/theme';
import type { TestCard } from '../../cashier/testCards';

interface TestCardOptionProps {
  card: TestCard;
  isSelected: boolean;
  onPress(): void;
}

export function TestCardOption({ card, isSelected, onPress }: TestCardOptionProps) {
  const isGood = card.result === 'paid';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={card.label}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <IconDisc
        icon={isGood ? 'credit-card-check-outline' : 'credit-card-remove-outline'}
        color={isGood ? 'positive' : 'negative'}
      />
      <Column gap={0} fills>
        <Text variant="cardTitle">{card.label}</Text>
        <Text variant="caption">•••• {card.lastDigits}</Text>
      </Column>
      <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} size={24} color="positive" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  selected: { borderColor: colors.positive, backgroundColor: colors.deepGreen },
});
