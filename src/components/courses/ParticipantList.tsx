import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Registration } from '../../../domain/courses/registration';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { describeRegistrationStatus } from './describeRegistrationStatus';

/** The people whom the user has signed up for one course. */
export function ParticipantList({ registrations }: { registrations: Registration[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  return (
    <Section title={t('courses.detail.participants')}>
      <RowGroup>
        {registrations.map(registration => {
          const { icon, tone, label } = describeRegistrationStatus(registration, now);
          return (
            <ListRow
              key={registration.id}
              icon={icon}
              iconColor={tone}
              label={registration.participantName}
              description={label}
              onPress={() => navigation.navigate('MyRegistrations', undefined, { pop: true })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
