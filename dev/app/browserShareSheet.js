import { showToast } from '../../src/ui/toast';

/** Stands in for the phone's share sheet: text goes to the clipboard and a file is downloaded. */
export const browserShareSheet = {
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showToast('Copied to the clipboard.');
  },

  async shareFile({ fileName, mimeType, contents }) {
    const href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
