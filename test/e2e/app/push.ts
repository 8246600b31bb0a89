import { localGateway } from '@dev/push/localGateway';
import { RecordingGateway } from '@test/standIns/RecordingGateway';

declare global {
  /** Set by a test before the page loads: the recorder's first state, or the browser's gateway. */
  var pushSetup: Partial<RecordingGateway> | 'local' | undefined;
  var push: RecordingGateway;
}

globalThis.push = new RecordingGateway();

export const push =
  globalThis.pushSetup === 'local'
    ? localGateway()
    : Object.assign(globalThis.push, globalThis.pushSetup);
