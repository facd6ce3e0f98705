import type { AppServices } from '../../src/services/types';

export interface ServiceCall {
  /** Service and method, such as `share.shareText`. */
  name: string;
  argument?: unknown;
}

type RecordingServices = Pick<
  AppServices,
  | 'haptics'
  | 'sound'
  | 'push'
  | 'share'
  | 'clipboard'
  | 'capture'
  | 'pdf'
  | 'links'
>;

/** Fakes the services with external effects by appending to `calls`. */
export function createRecordingServices(
  calls: ServiceCall[],
): RecordingServices {
  function createRecorder(name: string) {
    return async (argument?: unknown) => {
      calls.push({ name, argument });
    };
  }

  return {
    haptics: { play: createRecorder('haptics.play') },
    sound: { play: createRecorder('sound.play') },
    push: {
      register: createRecorder('push.register'),
      async requestPermission() {
        calls.push({ name: 'push.requestPermission' });
        return true;
      },
      schedule: createRecorder('push.schedule'),
      cancel: createRecorder('push.cancel'),
      cancelAll: createRecorder('push.cancelAll'),
      onMessage: () => () => {},
    },
    share: {
      shareText: createRecorder('share.shareText'),
      shareImage: createRecorder('share.shareImage'),
      shareFile: createRecorder('share.shareFile'),
      shareTextFile: createRecorder('share.shareTextFile'),
    },
    clipboard: { copyText: createRecorder('clipboard.copyText') },
    capture: {
      async captureView() {
        calls.push({ name: 'capture.captureView' });
        return 'file:///cache/capture.png';
      },
    },
    pdf: {
      async createPdf(document) {
        calls.push({ name: 'pdf.createPdf', argument: document });
        return `file:///cache/${document.fileName}.pdf`;
      },
    },
    links: { openUrl: createRecorder('links.openUrl') },
  };
}
