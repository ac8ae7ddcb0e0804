// The form of a review or an inquiry. It is stored as a draft on each change.
import { ErrorCode } from '@showcart/domain';
import { useEffect, useState } from 'react';
import { createRandomId } from '@/services/ids';
import { useAction } from './useAction';
import { useAttachments } from './useAttachments';
import { useForm } from './useForm';
import { useMediaPicker } from './useMediaPicker';

function useDraftStorage(draft, saveDraft) {
  // Compared as JSON, so that upload progress causes no write.
  const draftJson = JSON.stringify(draft);
  useEffect(() => {
    saveDraft(JSON.parse(draftJson));
  }, [draftJson, saveDraft]);
}

/**
 * `storedDraft` is a loaded result of useStoredValue. `sendPost` receives the form's values with
 * `draftId` and `mediaUrls`.
 */
export function usePostForm({ storedDraft, schema, emptyValues, sendPost }) {
  const [initialDraft] = useState(
    () => storedDraft.value ?? { id: createRandomId(), values: emptyValues, attachments: [] },
  );
  const media = useAttachments(initialDraft.attachments);
  const picker = useMediaPicker({
    attachedFiles: media.attachments.map(({ file }) => file),
    onPick: media.addFiles,
  });
  const posting = useAction(submitPost, { isErrorInline: true });
  const form = useForm({ schema, initialValues: initialDraft.values, onSubmit: posting.run });

  const attachments = media.attachments.map(({ file, url }) => ({ file, url }));
  const hasContent = attachments.length > 0 || Object.values(form.values).some(Boolean);
  const draft = hasContent ? { id: initialDraft.id, values: form.values, attachments } : null;
  useDraftStorage(draft, storedDraft.setValue);

  async function submitPost(values) {
    // After a failed upload, the only submit button is "Post text only".
    const mediaUrls = media.uploadError ? [] : attachments.map(({ url }) => url);
    try {
      await sendPost({ ...values, draftId: initialDraft.id, mediaUrls });
    } catch (error) {
      if (error.code !== ErrorCode.MEDIA_REJECTED) throw error;
      media.invalidateUploads(error);
      return;
    }
    form.resetForm({ values: emptyValues });
    attachments.forEach(({ file }) => media.removeFile(file));
    // The screen has usually closed by now, and then no effect runs.
    await storedDraft.setValue(null);
  }

  return { form, media, picker, posting };
}
