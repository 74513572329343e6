import { useNavigation } from '@react-navigation/native';
import type { Project } from '../../../domain/science/project';
import { hubColors } from '../../theme';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { getProjectIcon } from './getProjectIcon';
import { ProjectBadges } from './ProjectBadges';

export function ProjectCard({ project, isJoined }: { project: Project; isJoined: boolean }) {
  const navigation = useNavigation();
  return (
    <Card
      edge={isJoined ? 'positive' : 'brown'}
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    >
      <Row gap={12}>
        <IconDisc icon={getProjectIcon(project)} size={44} fill={hubColors.science.ground} />
        <Column fills>
          <Text variant="cardTitle">{project.title}</Text>
        </Column>
        <Icon name="chevron-right" color="hint" />
      </Row>
      {project.description ? (
        <Text variant="supporting" numberOfLines={2}>
          {project.description}
        </Text>
      ) : null}
      <ProjectBadges project={project} isJoined={isJoined} />
    </Card>
  );
}
