import { ErrorCode } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice, Row } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';

function SubmitError({ form, media: { uploadError }, posting }) {
  const { t } = useTranslation('feedback');
  // With the keyboard open, the invalid field may be scrolled out of view.
  if (form.submitCount > 0 && !form.isValid)
    return <Notice tone="error" message={t('checkFields')} />;
  if (posting.error) return <ErrorNotice error={posting.error} />;
  if (!uploadError) return null;
  const isRateLimited = uploadError.code === ErrorCode.RATE_LIMITED;
  return (
    <Notice
      tone="error"
      message={t(isRateLimited ? 'upload.rateLimited' : 'upload.failedMessage')}
    />
  );
}

/** The footer of PostForm. `post` is the result of usePostForm. */
export function SubmitBar({ label, post }) {
  const { t } = useTranslation('feedback');
  const isOnline = useIsOnline();
  const { form, media, picker, posting } = post;
  const submitProps = { isLoading: posting.isPending, onPress: form.submitForm };
  return (
    <>
      <SubmitError form={form} media={media} posting={posting} />
      {media.uploadError ? (
        <Row isWrapping>
          <Button
            variant="outline"
            isFlexible
            label={t('upload.postTextOnly')}
            disabled={!isOnline}
            {...submitProps}
          />
          <Button
            isFlexible
            label={t('common:retry')}
            disabled={!isOnline || posting.isPending}
            onPress={media.retryFailedUploads}
          />
        </Row>
      ) : (
        <Button
          label={media.isUploading ? t('upload.waiting') : label}
          disabled={!isOnline || media.isUploading || picker.isPicking}
          {...submitProps}
        />
      )}
    </>
  );
}
