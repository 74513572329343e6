import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../../domain/format/formatDate';
import { describeViolation } from '../../../domain/rules/describeViolation';
import { checkHarvestLimit } from '../../../domain/tags/checkTag';
import type { TurkeyPermit } from '../../../domain/tags/turkeyPermits';
import { Badge } from '../common/Badge';
import { Column } from '../common/Column';
import { Field } from '../common/Field';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { choiceStyles } from './choiceStyles';
import { describeRemainingTags } from './describeRemainingTags';

interface PermitChoiceProps {
  permit: TurkeyPermit;
  isSelected: boolean;
  onPress(): void;
}

function PermitChoice({ permit, isSelected, onPress }: PermitChoiceProps) {
  const { t } = useTranslation();
  const { license, isActive, remainingTagCount } = permit;
  const date = formatDate(license.validTo);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[choiceStyles.card, styles.choice, isSelected && choiceStyles.selected]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        color={isSelected ? 'positive' : 'hint'}
      />
      <Column gap={4} fills>
        <Text variant="cardTitle">{license.productName}</Text>
        <Row wraps>
          <Badge
            label={describeRemainingTags(remainingTagCount)}
            tone={remainingTagCount === 0 ? 'negative' : 'positive'}
          />
          <Text variant="caption" color="supporting">
            {t(isActive ? 'tagging.validThrough' : 'tagging.endedOn', { date })}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

interface PermitFieldProps {
  permits: TurkeyPermit[];
  value: TurkeyPermit | undefined;
  error: string | undefined;
  onChange(licenseId: string): void;
}

/** Shows a reached limit at once, before the hunter fills in the rest of the form. */
export function PermitField({ permits, value, error, onChange }: PermitFieldProps) {
  const { t } = useTranslation();
  const label = t('tagging.fields.licenseId');
  const limitViolation = value && checkHarvestLimit(value.license, value.usedTagCount);
  return (
    <Field label={label} error={limitViolation ? describeViolation(limitViolation) : error}>
      <Column gap={8} role="radiogroup" aria-label={label}>
        {permits.map(permit => (
          <PermitChoice
            key={permit.license.id}
            permit={permit}
            isSelected={permit === value}
            onPress={() => onChange(permit.license.id)}
          />
        ))}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12 },
});
