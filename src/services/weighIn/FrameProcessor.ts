import type { DetectionEvent, DetectionState, WeighIn } from '@/domain/scale/detectionState';
import { detectWeighIn } from '@/domain/scale/detectWeighIn';
import { isFreshDuplicate } from '@/domain/scale/frameRules';
import { isKnownMeasurementId } from '@/services/database/measurementQueries';
import type { ScaleLink } from '@/services/device/ScaleLink';
import { RestartableTimer } from '@/services/RestartableTimer';
import type { ScaleFrame } from '@/types/scale';
import type { Unsubscribe } from '@/types/subscription';

import { saveDetectionHistory } from './detectionHistory';
import { LiveStateTracker } from './LiveStateTracker';
import { deriveReadingId, resolveNewReadingId, resolveSavedReadingId } from './readingIds';
import { addMissingImpedance, saveReading } from './saveReading';
import type { SaveOutcome } from './saveReading';
import { createScaleReading } from './scaleReadings';
import type { WeighInState } from './WeighInState';
import type { WriteQueue } from './WriteQueue';

const RECEPTION_TIMEOUT_MS = 10_000;
// A waking scale replays its previous result just before the live frames that withdraw the offer.
const OFFER_DELAY_MS = 1500;

interface FrameProcessorOptions {
  scaleLink: ScaleLink;
  writeQueue: WriteQueue;
  createUuid(): string;
  getSelectedProfileId(): string | null;
  onStateChange(changes: Partial<WeighInState>): void;
  onReceptionChange(): void;
  onReadingSaved(outcome: SaveOutcome): void;
}

/** Runs weigh-in detection on the frames of one scale, and persists each of its events. */
export class FrameProcessor {
  /** True if a frame arrived during the last `RECEPTION_TIMEOUT_MS`. */
  isReceivingFrames = false;

  private scheduledOfferId: string | null = null;
  private readonly receptionTimer = new RestartableTimer(() => this.setReceivingFrames(false));
  private readonly offerTimer = new RestartableTimer(() => this.refreshOffer());
  private readonly liveStateTracker = new LiveStateTracker((changes) =>
    this.options.onStateChange(changes),
  );
  private readonly unsubscribe: Unsubscribe;

  constructor(
    readonly scaleId: string,
    private state: DetectionState,
    private readonly options: FrameProcessorOptions,
  ) {
    this.unsubscribe = options.scaleLink.frames(scaleId, (frame) => this.handleFrame(frame));
    this.scheduleOffer(this.getOpenOffer()?.id ?? null);
  }

  acceptOffer(): void {
    const offer = this.closeOffer();
    if (offer) this.saveWeighIn(offer);
  }

  dismissOffer(): void {
    if (this.closeOffer()) this.saveHistory();
  }

  /** Publishes the open offer, or merges it into the measurement that another phone saved. */
  refreshOffer(): void {
    const offer = this.getOpenOffer();
    if (offer === null) return;
    this.options.writeQueue.enqueue(
      (transaction) => isKnownMeasurementId(transaction, offer.id),
      (isKnown) => {
        if (this.getOpenOffer()?.id !== offer.id) return;
        if (isKnown) this.acceptOffer();
        else
          this.options.onStateChange({ offeredReading: createScaleReading(this.scaleId, offer) });
      },
    );
  }

  stop(): void {
    this.unsubscribe();
    this.receptionTimer.cancel();
    this.liveStateTracker.reset();
    this.scheduleOffer(null);
  }

  private handleFrame(frame: ScaleFrame): void {
    const receivedFrame = { ...frame, receivedAtMs: Date.now() };
    const isSecondAttempt = isFreshDuplicate(receivedFrame, this.state);
    const { state, event } = detectWeighIn(this.state, receivedFrame, () => this.createId(frame));
    this.state = state;
    if (event) this.persistEvent(event);

    this.receptionTimer.start(RECEPTION_TIMEOUT_MS);
    this.setReceivingFrames(true);
    this.liveStateTracker.handleFrame(frame, event?.type === 'weighInDetected' || isSecondAttempt);
    this.scheduleOffer(this.getOpenOffer()?.id ?? null);
  }

  private createId({ frameKey }: ScaleFrame): string {
    if (frameKey === undefined) return this.options.createUuid();
    return deriveReadingId(this.scaleId, frameKey);
  }

  private persistEvent(event: DetectionEvent): void {
    if (event.type === 'weighInDetected') this.saveWeighIn(event.weighIn);
    else if (event.type === 'impedanceReceived') this.saveImpedance(event.weighIn);
    else this.saveHistory();
  }

  private saveWeighIn(weighIn: WeighIn): void {
    const { scaleId, state } = this;
    const selectedProfileId = this.options.getSelectedProfileId();
    this.options.writeQueue.enqueue(async (transaction) => {
      await saveDetectionHistory(transaction, scaleId, state);
      const id = await resolveNewReadingId(transaction, weighIn);
      const reading = createScaleReading(scaleId, { ...weighIn, id });
      return saveReading(transaction, reading, selectedProfileId);
    }, this.options.onReadingSaved);
  }

  private saveImpedance(weighIn: WeighIn): void {
    const { scaleId, state } = this;
    this.options.writeQueue.enqueue(async (transaction) => {
      await saveDetectionHistory(transaction, scaleId, state);
      const id = await resolveSavedReadingId(transaction, weighIn);
      await addMissingImpedance(transaction, { ...weighIn, id });
    });
  }

  private saveHistory(): void {
    const { scaleId, state } = this;
    this.options.writeQueue.enqueue((transaction) =>
      saveDetectionHistory(transaction, scaleId, state),
    );
  }

  private setReceivingFrames(isReceivingFrames: boolean): void {
    if (isReceivingFrames === this.isReceivingFrames) return;
    this.isReceivingFrames = isReceivingFrames;
    this.options.onReceptionChange();
  }

  private getOpenOffer(): WeighIn | null {
    return this.state.isOfferOpen ? this.state.lastOffer : null;
  }

  /** Returns the offer that was open. */
  private closeOffer(): WeighIn | null {
    const offer = this.getOpenOffer();
    this.state = { ...this.state, isOfferOpen: false };
    this.scheduleOffer(null);
    return offer;
  }

  /** Withdraws the published offer if `offerId` differs, and publishes the new one after a delay. */
  private scheduleOffer(offerId: string | null): void {
    if (offerId === this.scheduledOfferId) return;
    this.scheduledOfferId = offerId;
    this.options.onStateChange({ offeredReading: null });
    if (offerId === null) this.offerTimer.cancel();
    else this.offerTimer.start(OFFER_DELAY_MS);
  }
}
