// The screen on which a review or an inquiry is written.
import { countCharacters, MAX_POST_LENGTH, MIN_POST_LENGTH } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { AppText, FormField, Icon, Notice, ListSkeleton, Row, Screen } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePostForm } from '@/hooks/usePostForm';
import { useServerStatus } from '@/hooks/useServerStatus';
import { useStoredValue } from '@/hooks/useStoredValue';
import { AttachmentField } from './media/AttachmentField';
import { SubmitBar } from './SubmitBar';

function DraftEditor({ kind, renderSubject, ...formOptions }) {
  const { t } = useTranslation('feedback');
  const isOnline = useIsOnline();
  const post = usePostForm(formOptions);
  const { form, media, picker, posting } = post;
  const isMediaEnabled = useServerStatus().data?.isMediaEnabled;
  const length = countCharacters(form.values.text.trim());
  return (
    <Screen
      title={t(`${kind}.formTitle`)}
      footer={<SubmitBar label={t(`${kind}.submit`)} post={post} />}
    >
      {renderSubject(form)}
      <FormField
        form={form}
        name="text"
        label={t(`${kind}.textLabel`)}
        placeholder={t(`${kind}.placeholder`, { min: MIN_POST_LENGTH })}
        hint={t('characterCount', { length, max: MAX_POST_LENGTH })}
        readOnly={posting.isPending}
        multiline
      />
      {(isMediaEnabled || media.attachments.length > 0) && (
        <AttachmentField media={media} picker={picker} disabled={posting.isPending} />
      )}
      <Row>
        <Icon
          name={kind === 'review' ? 'eye-outline' : 'lock-closed-outline'}
          size={16}
          color="textSecondary"
        />
        <AppText variant="caption" color="textSecondary" isFlexible>
          {t(`${kind}.privacy`)}
        </AppText>
      </Row>
      {!isOnline && <Notice message={t('draftKept')} />}
    </Screen>
  );
}

/** `kind` is "review" or "inquiry". Each list of `subjectIds` has a draft of its own. */
export function PostForm({ kind, subjectIds, ...editorProps }) {
  const { t } = useTranslation('feedback');
  const draftKey = ['personal:draft', kind, ...subjectIds.filter(Boolean)].join(':');
  const storedDraft = useStoredValue(draftKey);
  return storedDraft.isLoaded ? (
    <DraftEditor key={draftKey} kind={kind} storedDraft={storedDraft} {...editorProps} />
  ) : (
    <Screen title={t(`${kind}.formTitle`)}>
      <ListSkeleton />
    </Screen>
  );
}
