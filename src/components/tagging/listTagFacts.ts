import { formatDateTime } from '../../../domain/format/formatDate';
import { formatPosition } from '../../../domain/format/formatNumber';
import type { License } from '../../../domain/licenses/license';
import type { TagSubmission } from '../../../domain/tags/turkeyTag';
import { region } from '../../../region/region';
import { i18n } from '../../i18n';
import { joinFacts } from '../../i18n/describePlace';
import { describePosition } from '../../i18n/describePosition';

/** The rows of a tag's review, receipt and shared text. Facts that are unknown are left out. */
export function listTagFacts(tag: TagSubmission, license: License | undefined) {
  const { t } = i18n;
  const bird = t(`tagging.birds.${tag.sexAge}`, { returnObjects: true });
  const weight = tag.weightLb === null ? undefined : t('tagging.weight', { pounds: tag.weightLb });
  // Far from any town, the description is the coordinates.
  const positionFacts = new Set([describePosition(tag), formatPosition(tag)]);
  const facts = [
    { label: t('tagging.fields.sexAge'), value: joinFacts([bird.name, bird.description, weight]) },
    { label: t('tagging.fields.takenAt'), value: formatDateTime(tag.takenAt, region.timeZone) },
    { label: t('tagging.fields.position'), value: [...positionFacts].join('\n') },
    { label: t('tagging.detail.holder'), value: license?.holderName ?? '' },
    {
      label: t('tagging.fields.licenseId'),
      value: license ? `${license.productName}\n${license.number}` : '',
    },
  ];
  return facts.filter(({ value }) => value !== '');
}
