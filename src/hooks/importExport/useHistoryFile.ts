import { useRef, useState } from 'react';

import type { MissingOption, ParseOptions } from '@/domain/importExport/HistoryRow';
import type { PreparedHistory } from '@/domain/importExport/prepareHistory';
import { presentSystemModal } from '@/hooks/useModalQueue';
import { useServices } from '@/hooks/useServices';
import {
  loadHistory,
  readHistoryFile,
  type FileProblem,
} from '@/services/importExport/readHistoryFile';

interface SourceFile {
  fileName: string;
  text: string;
  options: ParseOptions;
}

type HistoryFileState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string; progress: number }
  | { status: 'rejected'; reason: FileProblem }
  | { status: 'missingOption'; question: MissingOption; source: SourceFile }
  | { status: 'prepared'; fileId: string; fileName: string; history: PreparedHistory };

interface HistoryFile {
  state: HistoryFileState;
  chooseFile(): void;
  /** Parses the file again with the answer to a `missingOption` question. */
  provideOptions(options: ParseOptions): void;
}

/** Takes a file from the picker to parsed rows. */
export function useHistoryFile(): HistoryFile {
  const { fileService, createUuid } = useServices();
  const [state, setState] = useState<HistoryFileState>({ status: 'idle' });
  const isBusyRef = useRef(false);

  async function parseFile(source: SourceFile): Promise<void> {
    const { fileName, text, options } = source;
    const showProgress = (progress: number): void =>
      setState({ status: 'reading', fileName, progress });
    showProgress(0);
    const result = await loadHistory(text, options, showProgress);
    if (result.status === 'prepared') {
      setState({ status: 'prepared', fileId: createUuid(), fileName, history: result });
    } else if (result.status === 'missingOption') {
      setState({ status: 'missingOption', question: result, source });
    } else {
      setState(result);
    }
  }

  async function openFile(): Promise<void> {
    const file = await presentSystemModal(() => fileService.pickFile());
    if (file === null) return;
    setState({ status: 'reading', fileName: file.name, progress: 0 });
    const result = await readHistoryFile(file);
    if (result.status === 'rejected') setState(result);
    else await parseFile({ fileName: file.name, text: result.text, options: {} });
  }

  /** Ignores a second tap: the picker rejects a call while it is open. */
  async function runExclusive(task: () => Promise<void>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    await task().catch(() => setState({ status: 'rejected', reason: 'unreadable' }));
    isBusyRef.current = false;
  }

  function provideOptions(options: ParseOptions): void {
    if (state.status !== 'missingOption') return;
    const { source } = state;
    void runExclusive(() => parseFile({ ...source, options: { ...source.options, ...options } }));
  }

  return { state, chooseFile: () => void runExclusive(openFile), provideOptions };
}
