import type { Project } from '../../../domain/science/project';
import type { IconName } from '../common/Icon';

const iconsByTopic: [RegExp, IconName][] = [
  [/\bturkeys?\b/i, 'turkey'],
  [/\b(loon|duck|waterfowl|heron)s?\b/i, 'feather'],
  [/\bowls?\b/i, 'owl'],
  [/birds?\b/i, 'bird'],
  [/\bbats?\b/i, 'bat'],
  [/\b(mammal|deer|moose|bear|rabbit)s?\b/i, 'paw'],
  [/\b(turtle|frog|amphibian|reptile)s?\b/i, 'turtle'],
  [/\b(butterfly|butterflies|bees?|pollinators?)\b/i, 'butterfly'],
  [/\b(fish|trout|salmon)\b/i, 'fish'],
];

/** Projects are published without artwork, so the title chooses a decorative icon. */
export function getProjectIcon({ title }: Pick<Project, 'title'>): IconName {
  return iconsByTopic.find(([pattern]) => pattern.test(title))?.[1] ?? 'binoculars';
}
