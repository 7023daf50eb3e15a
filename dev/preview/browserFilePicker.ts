import type { FilePicker } from '@/app/services/filePicker';

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null,
        );
      };
      input.click();
    }),
};
