import type { FilePicker, PickedFile } from '@/app/services/filePicker';

export class FakeFilePicker implements FilePicker {
  /** The file that the user picks. Null cancels. */
  nextFile: PickedFile | null = null;

  setNextText(name: string, text: string): void {
    this.nextFile = { name, sizeBytes: text.length, readText: async () => text };
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.nextFile;
  }
}
