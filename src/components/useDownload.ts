import { useStore } from 'zustand';
import type { Download, DownloadStatus } from '@/downloads/download';
import { quietly } from '@/lib/async';
import { useConfirm } from './Confirm';
import { useCompanion } from './useCompanion';

function sizeOf(bytes: number): string {
  return bytes >= 1e9 ? `${(bytes / 1e9).toFixed(1)} GB` : `${Math.round(bytes / 1e6)} MB`;
}

function describe({ state, progress, problem }: DownloadStatus, size: string): string {
  const percent = `${Math.floor(progress * 100)}% of ${size}`;
  switch (state) {
    case 'none':
      return progress > 0 ? `Paused · ${percent}` : `Not downloaded · ${size}`;
    case 'downloading':
      return `Downloading · ${percent}`;
    case 'ready':
      return `Ready · ${size}`;
    case 'failed':
      return problem === 'noSpace'
        ? `Not enough free space for ${size}`
        : `Failed at ${percent}. Check your connection.`;
  }
}

/** A model's download as the owner sees it, with the questions that come before each action. */
export function useDownload(download: Download) {
  const { services, notice } = useCompanion();
  const confirm = useConfirm();
  const status = useStore(download.store);
  const size = sizeOf(download.bytes);

  return {
    ...status,
    size,
    description: describe(status, size),

    async start(): Promise<boolean> {
      const question = {
        title: 'Download without Wi-Fi?',
        message: `This can use up to ${size} of mobile data.`,
        action: 'Download',
        isHarmless: true,
      };
      const connection = await services.device.connection();
      if (connection === 'offline')
        notice.setState('The phone is offline. Connect it, then try again.');
      const mayStart =
        connection === 'wifi' || (connection === 'cellular' && (await confirm(question)));
      if (mayStart) void download.start();
      return mayStart;
    },

    async remove() {
      const question = {
        title: 'Remove this download?',
        message: 'You can download it again at any time.',
        action: 'Remove',
      };
      if (await confirm(question)) quietly(download.remove());
    },
  };
}
