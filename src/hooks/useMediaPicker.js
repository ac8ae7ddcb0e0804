// Picks files from the camera or the library, within the limits of a post.
import { countRemainingMedia, findMediaViolation, toShopError } from '@showcart/domain';
import { useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { recordDiagnosticError } from '@/services/diagnostics';

/**
 * `onPick` receives the files that fit beside `attachedFiles`. `violations` names why the others
 * were left out, and `refusedSource` is the source whose permission the shopper last refused.
 */
export function useMediaPicker({ attachedFiles, onPick }) {
  const { mediaPicker } = useAdapters();
  const [isPicking, setIsPicking] = useState(false);
  const [refusedSource, setRefusedSource] = useState(null);
  const [violations, setViolations] = useState([]);

  function countRemainingFiles(kinds) {
    return kinds.reduce((sum, kind) => sum + countRemainingMedia(attachedFiles, kind), 0);
  }

  function acceptFiles(pickedFiles) {
    const acceptedFiles = [];
    const foundViolations = new Set(pickedFiles.includes(null) ? ['unsupported'] : []);
    for (const file of pickedFiles.filter(Boolean)) {
      const violation = findMediaViolation(file, [...attachedFiles, ...acceptedFiles]);
      if (violation) {
        foundViolations.add(violation);
        mediaPicker.deleteFile(file);
      } else {
        acceptedFiles.push(file);
      }
    }
    setViolations([...foundViolations]);
    onPick(acceptedFiles);
  }

  async function pickFiles({ source, kinds }) {
    setIsPicking(true);
    setViolations([]);
    try {
      const isGranted = await mediaPicker.requestPermission(source);
      setRefusedSource(isGranted ? null : source);
      if (!isGranted) return;
      const pickedFiles = await mediaPicker.pickFiles({
        source,
        kinds: kinds.filter((kind) => countRemainingFiles([kind]) > 0),
        maxCount: countRemainingFiles(kinds),
      });
      acceptFiles(pickedFiles);
    } catch (error) {
      recordDiagnosticError(toShopError(error).code);
      setViolations(['pickerFailed']);
    } finally {
      setIsPicking(false);
    }
  }

  const { openSettings } = mediaPicker;
  return { pickFiles, openSettings, countRemainingFiles, isPicking, refusedSource, violations };
}
