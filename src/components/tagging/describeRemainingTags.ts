import { i18n } from '../../i18n';

/** `count` is null for a permit without a harvest limit. */
export function describeRemainingTags(count: number | null): string {
  return count === null ? i18n.t('tagging.noLimit') : i18n.t('tagging.tagsLeft', { count });
}
