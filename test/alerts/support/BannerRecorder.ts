import { formatGroup, type AlertGroup } from '@/alerts/alertGroups';
import { useBanners } from '@/alerts/banners';
import type { LedgerAlert } from '@/store/ledger';
import type { RecordedAlert } from '@test/standIns/RecordingGateway';
import { describeAlert, getWordingContext } from './summaries';

function toRecordedAlert(alert: LedgerAlert): RecordedAlert {
  return { ...describeAlert(alert), sound: false, at: Date.now() };
}

/** Records the banners that the UI would show. */
export class BannerRecorder {
  /** One entry for each alert of each banner that reached the screen. */
  readonly shownAlerts: RecordedAlert[] = [];
  readonly queuedAlerts: RecordedAlert[] = [];

  private readonly shownGroups = new Set<AlertGroup>();
  private unsubscribe?: () => void;

  /** The first is on screen. */
  get queue() {
    return useBanners.getState().queue.map((group) => formatGroup(group, getWordingContext()));
  }

  /** Call this after `watchAlerts`, so that a banner that the app removes at once is not recorded. */
  startRecording() {
    this.unsubscribe = useBanners.subscribe(({ queue }, previous) => {
      const addedAlerts = queue.filter((group) => !previous.queue.includes(group)).flat();
      this.queuedAlerts.push(...addedAlerts.map(toRecordedAlert));
      this.recordFirstBanner();
    });
  }

  stopRecording() {
    this.unsubscribe?.();
  }

  private recordFirstBanner() {
    const [group] = useBanners.getState().queue;
    if (!group || this.shownGroups.has(group)) return;
    this.shownGroups.add(group);
    this.shownAlerts.push(...group.map(toRecordedAlert));
  }
}
