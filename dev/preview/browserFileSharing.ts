import type { ExportedFile, FileSharing } from '@/app/services/fileSharing';

import { FakeFileSharing } from '@/dev/standIns/FakeFileSharing';

/** A page cannot read the PDF that its print dialog makes, so a link from the preview gets this. */
const STAND_IN_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R
/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <</Length 93>> stream
BT /F1 12 Tf 72 770 Td (Uploaded from the browser preview. A phone uploads the report.) Tj ET
endstream endobj
trailer <</Root 1 0 R/Size 5>>
%%EOF`;

function isPdf({ mimeType }: ExportedFile): boolean {
  return mimeType === 'application/pdf';
}

function openPrintDialog(html: string): void {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

function downloadFile({ name, mimeType }: ExportedFile, text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

class BrowserFileSharing extends FakeFileSharing {
  override async readBytes(file: ExportedFile): Promise<Uint8Array> {
    return isPdf(file) ? new TextEncoder().encode(STAND_IN_PDF) : super.readBytes(file);
  }

  override async shareFile(file: ExportedFile): Promise<void> {
    if (isPdf(file)) openPrintDialog(this.readText(file));
    else downloadFile(file, this.readText(file));
  }
}

export const browserFileSharing: FileSharing = new BrowserFileSharing();
