// A draft's photos and video. Each uploads as soon as it is added.
import { toShopError } from '@showcart/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { recordDiagnosticError } from '@/services/diagnostics';

function toAttachment({ file, url = null }) {
  return { file, url, progress: 0, error: null };
}

/**
 * `savedAttachments` are the `{ file, url }` pairs of a stored draft. An attachment is uploading
 * while both its `url` and its `error` are null.
 */
export function useAttachments(savedAttachments) {
  const { mediaPicker, mediaStore } = useAdapters();
  const [attachments, setAttachments] = useState(() => savedAttachments.map(toAttachment));
  const [abortControllers] = useState(() => new Map());

  function updateAttachment(file, changes) {
    setAttachments((current) =>
      current.map((attachment) =>
        attachment.file === file ? { ...attachment, ...changes } : attachment,
      ),
    );
  }

  function startUpload(file) {
    const controller = new AbortController();
    abortControllers.set(file, controller);
    const onProgress = (progress) => updateAttachment(file, { progress });
    mediaStore.upload(file, { onProgress, signal: controller.signal }).then(
      (url) => updateAttachment(file, { url }),
      (cause) => {
        if (controller.signal.aborted) return;
        const error = toShopError(cause);
        recordDiagnosticError(error.code);
        updateAttachment(file, { error });
      },
    );
  }

  const resumeUploads = useEffectEvent(() => {
    attachments.filter(({ url }) => !url).forEach(({ file }) => startUpload(file));
  });

  useEffect(() => {
    resumeUploads();
    return () => abortControllers.forEach((controller) => controller.abort());
  }, [abortControllers]);

  function addFiles(files) {
    setAttachments((current) => [...current, ...files.map((file) => toAttachment({ file }))]);
    files.forEach(startUpload);
  }

  function removeFile(file) {
    abortControllers.get(file)?.abort();
    setAttachments((current) => current.filter((attachment) => attachment.file !== file));
    mediaPicker.deleteFile(file);
  }

  function retryFailedUploads() {
    for (const { file } of attachments.filter(({ error }) => error)) {
      updateAttachment(file, toAttachment({ file }));
      startUpload(file);
    }
  }

  /** For when the server no longer accepts the uploaded copies, as after a week in a draft. */
  function invalidateUploads(error) {
    attachments.forEach(({ file }) => updateAttachment(file, { url: null, error }));
  }

  return {
    attachments,
    isUploading: attachments.some(({ url, error }) => !url && !error),
    uploadError: attachments.find(({ error }) => error)?.error ?? null,
    addFiles,
    removeFile,
    retryFailedUploads,
    invalidateUploads,
  };
}
