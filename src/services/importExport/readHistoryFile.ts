import type {
  MissingOption,
  ParseOptions,
  RejectionReason,
} from '@/domain/importExport/HistoryRow';
import { parseHistoryCsvInSteps } from '@/domain/importExport/parseHistoryCsv';
import { prepareHistory, type PreparedHistory } from '@/domain/importExport/prepareHistory';
import { scaleProgress } from '@/domain/importExport/steps';
import type { PickedFile } from '@/services/device/FileService';

import { runStepsAsync, type ProgressListener } from './runStepsAsync';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
/** More distinct names than this mean that the name column holds something else. */
const MAX_PERSON_COUNT = 100;
const PARSING_FRACTION = 0.85;

const WORKBOOK_EXTENSION = /\.(xls[xmb]?|ods|numbers)$/i;
const ARCHIVE_EXTENSION = /\.(zip|gz|7z|rar)$/i;
const ZIP_SIGNATURE = 'PK\x03\x04';

export type FileProblem =
  RejectionReason | 'too_large' | 'archive' | 'workbook' | 'unreadable' | 'too_many_people';

interface FileRejection {
  status: 'rejected';
  reason: FileProblem;
}

function findProblemBeforeReading({ name, sizeBytes }: PickedFile): FileProblem | null {
  if (WORKBOOK_EXTENSION.test(name)) return 'workbook';
  if (ARCHIVE_EXTENSION.test(name)) return 'archive';
  return sizeBytes > MAX_FILE_BYTES ? 'too_large' : null;
}

export async function readHistoryFile(
  file: PickedFile,
): Promise<{ status: 'read'; text: string } | FileRejection> {
  const reason = findProblemBeforeReading(file);
  if (reason !== null) return { status: 'rejected', reason };
  const text = await file.readText();
  return text.startsWith(ZIP_SIGNATURE)
    ? { status: 'rejected', reason: 'archive' }
    : { status: 'read', text };
}

/** Parses `text` and groups its rows by person, without blocking the event loop. */
export async function loadHistory(
  text: string,
  options: ParseOptions,
  onProgress?: ProgressListener,
): Promise<PreparedHistory | MissingOption | FileRejection> {
  const parsingSteps = scaleProgress(parseHistoryCsvInSteps(text, options), 0, PARSING_FRACTION);
  const result = await runStepsAsync(parsingSteps, onProgress);
  if (result.status !== 'parsed') return result;

  const groupingSteps = scaleProgress(prepareHistory(result, new Date()), PARSING_FRACTION, 1);
  const history = await runStepsAsync(groupingSteps, onProgress);
  if (history.people.length > MAX_PERSON_COUNT)
    return { status: 'rejected', reason: 'too_many_people' };
  return history;
}
