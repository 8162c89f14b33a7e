import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { Assignment } from '@/domain/importExport/assignPeople';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { playHaptic } from '@/services/haptics';
import {
  importHistory,
  undoImport,
  type ImportResult,
} from '@/services/importExport/importHistory';
import { showErrorToast, showToast } from '@/store/toastStore';

interface Importer {
  startImport(assignments: Assignment[]): void;
  startUndo(result: ImportResult): void;
  isImporting: boolean;
  isUndoing: boolean;
  /** Of the running import or undo, from 0 to 1. */
  progress: number;
  /** Undefined before the import and after its undo. */
  result: ImportResult | undefined;
}

export function useImport(): Importer {
  const { database } = useSession();
  const { createUuid } = useServices();
  const [progress, setProgress] = useState(0);

  const importMutation = useExclusiveMutation({
    mutationFn: (assignments: Assignment[]) =>
      importHistory(database, assignments, createUuid, setProgress),
    onMutate: () => setProgress(0),
    onSuccess: () => playHaptic('success'),
    onError: () => showErrorToast('The import failed, and nothing was added. Please try again.'),
  });
  const undoMutation = useExclusiveMutation({
    mutationFn: (result: ImportResult) => undoImport(database, result, setProgress),
    onMutate: () => setProgress(0),
    onSuccess: () => {
      importMutation.reset();
      showToast('Import undone');
    },
    onError: () => showErrorToast('The import couldn’t be undone. Please try again.'),
  });

  // Other screens cannot read until the transaction ends, and only the result offers the undo.
  usePreventRemove(importMutation.isPending || undoMutation.isPending, () =>
    showToast('Please wait until this finishes.'),
  );

  return {
    startImport: importMutation.mutate,
    startUndo: undoMutation.mutate,
    isImporting: importMutation.isPending,
    isUndoing: undoMutation.isPending,
    progress,
    result: importMutation.data,
  };
}
