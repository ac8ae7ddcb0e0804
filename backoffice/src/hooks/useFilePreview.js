import { FileFault } from '../files/FileFault.js';
import { useAction } from './useAction.js';

function toFileResult(error) {
  if (!(error instanceof FileFault)) throw error;
  return { fileFault: error };
}

/** useAction for `checkFile`, which resolves to `{ rows }` or rejects with a FileFault. */
export function useFilePreview(checkFile) {
  const action = useAction((input) => checkFile(input).catch(toFileResult), {
    isErrorInline: true,
  });
  return { ...action, isValid: action.result?.rows?.every((row) => !row.fault) ?? false };
}
