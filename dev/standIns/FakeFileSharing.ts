import type { ExportedFile, FileSharing } from '@/app/services/fileSharing';

export class FakeFileSharing implements FileSharing {
  /** The text of each written file, by URI. A PDF is kept as its HTML. */
  readonly contents = new Map<string, string>();
  readonly sharedFiles: ExportedFile[] = [];

  async writeTextFile(name: string, mimeType: string, text: string): Promise<ExportedFile> {
    const uri = `memory:///${name}`;
    this.contents.set(uri, text);
    return { uri, name, mimeType };
  }

  writePdfFile(name: string, html: string): Promise<ExportedFile> {
    return this.writeTextFile(name, 'application/pdf', html);
  }

  readText({ uri }: ExportedFile): string {
    const text = this.contents.get(uri);
    if (text === undefined) throw new Error(`no file exists at ${uri}`);
    return text;
  }

  async readBytes(file: ExportedFile): Promise<Uint8Array> {
    return new TextEncoder().encode(this.readText(file));
  }

  async shareFile(file: ExportedFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async deleteExportedFiles(): Promise<void> {
    this.contents.clear();
  }
}
