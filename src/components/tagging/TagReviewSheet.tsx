import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { License } from '../../../domain/licenses/license';
import type { TagSubmission } from '../../../domain/tags/turkeyTag';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { DoubleTapGuard } from '../form/DoubleTapGuard';
import { TagFacts } from './TagFacts';
import { TurkeyDrawing } from './TurkeyDrawing';

interface TagReviewSheetProps {
  tag: TagSubmission;
  license: License | undefined;
  onSubmit(tag: TagSubmission): Promise<void>;
  onClose(): void;
}

export function TagReviewSheet({ tag, license, onSubmit, onClose }: TagReviewSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const submission = useMutation({ mutationFn: () => onSubmit(tag) });

  const footer = (
    <DoubleTapGuard>
      <ErrorNotice error={submission.error} />
      <Row gap={10} align="stretch">
        <Button
          label={t('tagging.review.edit')}
          variant="secondary"
          size="large"
          onPress={onClose}
        />
        <Button
          label={t('tagging.review.submit')}
          icon="tag-check-outline"
          size="large"
          isBusy={submission.isPending}
          onPress={() => submission.mutate()}
          style={styles.filling}
        />
      </Row>
    </DoubleTapGuard>
  );
  return (
    <Sheet isVisible title={t('tagging.review.title')} onClose={onClose} footer={footer}>
      <Row gap={12}>
        <TurkeyDrawing sexAge={tag.sexAge} width={60} />
        <Text
          variant="supporting"
          color={isOnline ? 'supporting' : 'caution'}
          style={styles.filling}
        >
          {t(isOnline ? 'tagging.review.message' : 'tagging.review.offlineMessage')}
        </Text>
      </Row>
      <TagFacts tag={tag} license={license} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
});
