import { setImmediate as flushPromises } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useBanners } from '@/alerts/banners';
import { catchUp } from '@/alerts/catchUp';
import { usePermission } from '@/alerts/permission';
import { watchAlerts } from '@/alerts/watchAlerts';
import type { LeagueApi } from '@/services/LeagueApi';
import type { PushGateway } from '@/services/PushGateway';
import type { Services } from '@/services/services';
import { enterBackground, enterForeground, tick, useDevice } from '@/store/device';
import { flushCache } from '@/store/deviceCache';
import { useEntitlement } from '@/store/entitlement';
import { loadFanData } from '@/store/fanData';
import { toggleFavourite, useFavourites } from '@/store/favourites';
import { useLedger } from '@/store/ledger';
import { savePrefs, usePrefs, type Prefs } from '@/store/prefs';
import { clearLeagueData } from '@/store/query/eviction';
import { useSaveStatus } from '@/store/savedStore';
import { setServerTime } from '@/store/serverClock';
import { useSpoilerChoices } from '@/store/spoilers/choices';
import { refreshLeague, restoreLeague, startLeagueSync } from '@/store/sync';
import { useTrackers } from '@/store/trackers';
import { secureStorageOf, storageOf, type Fan } from '@test/fixtures/fan';
import { BannerRecorder } from './BannerRecorder';
import { attachSummaryMembers } from './summaries';

const STORES = [
  useSaveStatus,
  useEntitlement,
  useDevice,
  useFavourites,
  usePrefs,
  useSpoilerChoices,
  useTrackers,
  useLedger,
  useBanners,
  usePermission,
];

const writeStorage = jest.mocked(AsyncStorage.multiSet).getMockImplementation()!;

/** The real stores, sync and reconciler with no UI. Storage persists across simulated restarts. */
export class HeadlessApp {
  services!: Services;
  /** Every gateway call (by method name) and ledger write (`writeLedger`), in order. */
  sideEffects: string[] = [];
  /** How many more side effects succeed. The app is killed when it attempts the next one. */
  sideEffectsBeforeKill = Infinity;
  isStorageFull = false;
  readonly banners = new BannerRecorder();

  private stopAlerts?: () => void;
  private stopSync?: () => void;

  constructor(
    private readonly league: LeagueApi,
    private readonly gateway: PushGateway | undefined,
    public zone = 'America/New_York',
  ) {}

  get isRunning() {
    return this.stopAlerts !== undefined;
  }

  get isInForeground() {
    return this.isRunning && useDevice.getState().foreground;
  }

  /** Replaces the contents of storage with `fan`'s data. */
  async install(fan: Fan) {
    jest.mocked(AsyncStorage.multiSet).mockImplementation(async (entries) => {
      if (this.isStorageFull) throw new Error('multiSet failed: isStorageFull is true.');
      if (entries[0]?.[0] !== 'fan:ledger') return writeStorage(entries);
      return this.runSideEffect('writeLedger', () => writeStorage(entries));
    });
    await clearLeagueData();
    await AsyncStorage.clear();
    await writeStorage(storageOf(fan));
    await writeStorage(
      secureStorageOf(fan, Date.now()).map(([key, value]) => [`secure:${key}`, value]),
    );
  }

  /** A cold start. The first reconcile pass sees only cached data, as on a slow network. */
  async launch() {
    await this.restartProcess();
    await Promise.all([loadFanData(), restoreLeague()]);
    enterForeground(this.clock);
    this.stopAlerts = watchAlerts(this.services);
    this.banners.startRecording();
    await flushPromises();
    if (!this.isRunning) return;
    this.stopSync = startLeagueSync(this.league);
    await flushPromises();
  }

  moveToForeground() {
    return this.runAction(() => enterForeground(this.clock));
  }

  async moveToBackground() {
    enterBackground();
    await this.runAction(flushCache);
  }

  /** Terminates the process without flushing the cache. */
  kill() {
    this.stopSync?.();
    this.stopAlerts?.();
    this.banners.stopRecording();
    this.stopSync = undefined;
    this.stopAlerts = undefined;
  }

  async quit() {
    await this.moveToBackground();
    this.kill();
  }

  async runBackgroundTask() {
    if (!this.isRunning) await this.restartProcess();
    // Not awaited: the promise never settles if the app is killed during the task.
    void catchUp(this.services, this.clock);
    await flushPromises();
  }

  /** Runs `action` and waits for the reconcile passes that it triggers. */
  async runAction(action: () => unknown) {
    await action();
    await flushPromises();
  }

  refreshLeague() {
    return this.runAction(() => refreshLeague(this.league));
  }

  /** The app's periodic clock update, which runs only in the foreground. */
  tickClock() {
    return this.runAction(() => this.isInForeground && tick(this.clock));
  }

  setZone(zone: string) {
    this.zone = zone;
    return this.tickClock();
  }

  savePrefs(change: Partial<Prefs>) {
    return this.runAction(() => savePrefs(change));
  }

  saveAlertTypes(change: Partial<Prefs['alerts']>) {
    return this.savePrefs({ alerts: { ...usePrefs.getState().alerts, ...change } });
  }

  openScreen(pathname: string) {
    return this.runAction(() => useBanners.setState({ pathname }));
  }

  toggleFavourite(teamId: number) {
    return this.runAction(() => toggleFavourite(teamId));
  }

  private get clock() {
    return { zone: this.zone, uses24Hours: false };
  }

  private runSideEffect<T>(name: string, sideEffect: () => Promise<T>) {
    if (this.sideEffectsBeforeKill <= 0) {
      this.kill();
      // A killed process never resumes, so its caller must not either.
      return new Promise<T>(() => {});
    }
    this.sideEffectsBeforeKill -= 1;
    this.sideEffects.push(name);
    return sideEffect();
  }

  /** Discards all in-memory state and keeps storage. */
  private async restartProcess() {
    this.kill();
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await clearLeagueData();
    await writeStorage(storedEntries as [string, string][]);
    for (const store of STORES) store.setState(store.getInitialState() as never, true);
    setServerTime(Date.now());
    // `getReconciler` is memoized by this object, so a new one gets a new reconciler.
    this.services = { league: this.league, push: this.instrumentGateway() };
  }

  private instrumentGateway(): PushGateway | undefined {
    const { gateway } = this;
    if (!gateway) return undefined;
    return {
      permissionStatus: () =>
        this.runSideEffect('permissionStatus', () => gateway.permissionStatus()),
      pendingIds: () => this.runSideEffect('pendingIds', () => gateway.pendingIds()),
      schedule: (alert, at) =>
        this.runSideEffect('schedule', () => gateway.schedule(attachSummaryMembers(alert), at)),
      cancel: (id) => this.runSideEffect('cancel', () => gateway.cancel(id)),
      requestPermission: () => gateway.requestPermission(),
      getToken: () => gateway.getToken(),
      onTap: (listener) => gateway.onTap(listener),
      dismiss: gateway.dismiss,
      openExactAlarmSettings: gateway.openExactAlarmSettings,
    };
  }
}
