import type { DetectionState } from '@/domain/scale/detectionState';
import type { Database } from '@/services/database/Database';
import { getPairedScale } from '@/services/database/pairedScale';
import { getProfile } from '@/services/database/profiles';
import {
  MEASUREMENTS_TABLE,
  PAIRED_SCALE_TABLE,
  PROFILES_TABLE,
  UNASSIGNED_READINGS_TABLE,
} from '@/services/database/tableNames';
import {
  assignReading,
  deleteExpiredReadings,
  deleteUnassignedReading,
} from '@/services/database/unassignedReadings';
import type { ScaleLink } from '@/services/device/ScaleLink';
import { RestartableTimer } from '@/services/RestartableTimer';
import { mergeUnassignedReadings } from '@/services/sync/mergeUnassignedReadings';
import type { Measurement } from '@/types/measurement';
import type { ProfileWithoutPhoto } from '@/types/profile';
import type { Unsubscribe } from '@/types/subscription';

import { loadDetectionState } from './detectionHistory';
import { FrameProcessor } from './FrameProcessor';
import { getConnectionState } from './getConnectionState';
import { listPendingAssignments } from './pendingAssignments';
import type { SaveOutcome } from './saveReading';
import { INITIAL_WEIGH_IN_STATE } from './WeighInState';
import type { PendingAssignment, WeighInState } from './WeighInState';
import { WriteQueue } from './WriteQueue';

const ASSIGNMENT_TABLE_NAMES = [UNASSIGNED_READINGS_TABLE, PROFILES_TABLE, MEASUREMENTS_TABLE];

interface WeighInControllerOptions {
  database: Database;
  scaleLink: ScaleLink;
  createUuid(): string;
  getSelectedProfileId(): string | null;
  /** Receives every state that follows `INITIAL_WEIGH_IN_STATE`. */
  onStateChange(state: WeighInState): void;
  /** Follows profile matching and `assignReading`. */
  onMeasurementSaved(measurement: Measurement, profile: ProfileWithoutPhoto): void;
  /** A new reading needs the chooser. It is already in `pendingAssignments`. */
  onReadingUnassigned(readingId: string): void;
  /** A database operation failed. It is retried until it succeeds. */
  onError(error: unknown): void;
}

/** Turns the frames of the scale that is paired in `database` into measurements. One per session. */
export class WeighInController {
  private state = INITIAL_WEIGH_IN_STATE;
  private processor: FrameProcessor | null = null;
  private subscriptions: Unsubscribe[] = [];
  private readonly expiryTimer = new RestartableTimer(() => this.refreshAssignments());
  private readonly writeQueue: WriteQueue;

  constructor(private readonly options: WeighInControllerOptions) {
    this.writeQueue = new WriteQueue(options.database, options.onError);
  }

  /** Resolves when the stored state is loaded. Never rejects. */
  start(): Promise<void> {
    this.subscriptions = [
      this.options.database.subscribe((tableNames) => this.handleDatabaseChange(tableNames)),
      this.options.scaleLink.subscribeToAvailability(() => this.refreshConnection()),
    ];
    this.refreshPairedScale();
    this.refreshAssignments();
    return this.writeQueue.waitUntilIdle();
  }

  /** Final. Call it before closing the database. Resolves after the last write, and never rejects. */
  stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.expiryTimer.cancel();
    this.processor?.stop();
    return this.writeQueue.close();
  }

  /** The reading stays unassigned if `profileId` no longer exists. */
  assignReading(readingId: string, profileId: string): void {
    this.writeQueue.enqueue(
      async (transaction) => {
        const profile = await getProfile(transaction, profileId);
        const measurement = profile && (await assignReading(transaction, readingId, profile));
        return { measurement, profile };
      },
      ({ measurement, profile }) => {
        if (measurement && profile) this.options.onMeasurementSaved(measurement, profile);
      },
    );
  }

  discardReading(readingId: string): void {
    this.writeQueue.enqueue((transaction) => deleteUnassignedReading(transaction, readingId));
  }

  /** Saves `offeredReading` through profile matching, like a live weigh-in. */
  acceptOffer(): void {
    this.processor?.acceptOffer();
  }

  dismissOffer(): void {
    this.processor?.dismissOffer();
  }

  private handleDatabaseChange(tableNames: ReadonlySet<string>): void {
    if (tableNames.has(PAIRED_SCALE_TABLE)) this.refreshPairedScale();
    if (ASSIGNMENT_TABLE_NAMES.some((name) => tableNames.has(name))) this.refreshAssignments();
    if (tableNames.has(MEASUREMENTS_TABLE) && this.state.offeredReading) {
      this.processor?.refreshOffer();
    }
  }

  private refreshPairedScale(): void {
    this.writeQueue.enqueue(
      async (transaction) => {
        const scale = await getPairedScale(transaction);
        return scale && { id: scale.id, state: await loadDetectionState(transaction, scale.id) };
      },
      (scale) => {
        if (scale?.id !== this.processor?.scaleId) {
          this.processor?.stop();
          this.processor = scale && this.createProcessor(scale.id, scale.state);
        }
        this.refreshConnection();
      },
    );
  }

  private createProcessor(scaleId: string, detectionState: DetectionState): FrameProcessor {
    const { scaleLink, createUuid, getSelectedProfileId } = this.options;
    return new FrameProcessor(scaleId, detectionState, {
      scaleLink,
      createUuid,
      getSelectedProfileId,
      writeQueue: this.writeQueue,
      onStateChange: (changes) => this.updateState(changes),
      onReceptionChange: () => this.refreshConnection(),
      onReadingSaved: (outcome) => this.reportOutcome(outcome),
    });
  }

  private reportOutcome(outcome: SaveOutcome): void {
    if (outcome.type === 'matched') {
      this.options.onMeasurementSaved(outcome.measurement, outcome.profile);
    } else if (outcome.type === 'unassigned') {
      this.refreshAssignments(() => this.options.onReadingUnassigned(outcome.readingId));
    }
  }

  private refreshConnection(): void {
    this.updateState(
      getConnectionState({
        isPaired: this.processor !== null,
        availability: this.options.scaleLink.getAvailability(),
        isReceivingFrames: this.processor?.isReceivingFrames ?? false,
      }),
    );
  }

  private refreshAssignments(onRefreshed?: () => void): void {
    this.writeQueue.enqueue(
      async (transaction) => {
        const now = new Date();
        await deleteExpiredReadings(transaction, now);
        await mergeUnassignedReadings(transaction);
        return listPendingAssignments(transaction, this.options.getSelectedProfileId(), now);
      },
      (pendingAssignments) => {
        this.scheduleExpiry(pendingAssignments);
        this.updateState({ pendingAssignments });
        onRefreshed?.();
      },
    );
  }

  private scheduleExpiry(pendingAssignments: PendingAssignment[]): void {
    if (pendingAssignments.length === 0) return this.expiryTimer.cancel();
    const expiryTimesMs = pendingAssignments.map(({ reading }) => Date.parse(reading.expiresAt));
    this.expiryTimer.start(Math.min(...expiryTimesMs) - Date.now());
  }

  private updateState(changes: Partial<WeighInState>): void {
    const fieldNames = Object.keys(changes) as (keyof WeighInState)[];
    if (fieldNames.every((name) => changes[name] === this.state[name])) return;
    this.state = { ...this.state, ...changes };
    this.options.onStateChange(this.state);
  }
}
