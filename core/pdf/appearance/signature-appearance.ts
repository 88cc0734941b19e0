import { format } from 'date-fns/format';

import type { PdfRect, VectorMark } from '@/core/pdf/document.type';
import type { FieldNode } from '@/core/pdf/form/field-tree';
import { insetRect } from '@/core/pdf/pdf-rect';
import type { DocumentEditor } from '@/core/pdf/writer/document-editor';
import { updateEntries } from '@/core/pdf/writer/object-editing';

import { AppearanceBuilder } from './appearance-builder';
import { getMarkAspectRatio, INK_COLOR } from './mark-drawing';
import { layOutSignature } from './signature-layout';
import { layOutUnwrappedText, LINE_HEIGHT } from './text-layout';
import { drawFrame, readWidgetFrames } from './widget-frame';

export interface SignatureContent {
  /** Without handwriting, `displayName` is set in italics. */
  mark: VectorMark | undefined;
  displayName: string;
  certificateName: string;
  signingTime: Date;
}

type DrawContent = (builder: AppearanceBuilder, box: PdfRect) => void;

const PADDING_FRACTION = 0.04;
const MAX_NAME_FONT_SIZE = 24;

function writeAppearances(editor: DocumentEditor, field: FieldNode, drawContent: DrawContent): void {
  for (const frame of readWidgetFrames(editor, field.widgets)) {
    const builder = new AppearanceBuilder(editor, frame).addOperators(drawFrame(frame));
    drawContent(builder, frame.contentBox);
    updateEntries(frame.widget, { AP: editor.context.obj({ N: builder.registerStream() }) });
  }
}

async function prepareHandwriting(
  editor: DocumentEditor,
  { mark, displayName }: SignatureContent,
): Promise<{ aspectRatio: number; drawContent: DrawContent }> {
  if (mark)
    return {
      aspectRatio: getMarkAspectRatio(mark),
      drawContent: (builder, box) => builder.drawMark(mark, box),
    };
  const font = await editor.fonts.selectFont(displayName, 'serifItalic');
  const request = { text: displayName, font, maxFontSize: MAX_NAME_FONT_SIZE, minFontSize: 0 };
  return {
    aspectRatio: font.measureText(displayName) / LINE_HEIGHT,
    drawContent(builder, box) {
      const layout = layOutUnwrappedText({ ...request, box, alignment: 'left' });
      if (layout) builder.drawText(font, layout, INK_COLOR);
    },
  };
}

/** Shows `mark` alone, as large as fits. Without a mark, the field is blank. */
export function writeMarkAppearances(
  editor: DocumentEditor,
  field: FieldNode,
  mark: VectorMark | undefined,
): void {
  writeAppearances(editor, field, (builder, box) => mark && builder.drawMark(mark, box));
}

/** Shows the handwriting with the certificate's name and the signing time. The fonts must cover both names. */
export async function writeSignatureAppearances(
  editor: DocumentEditor,
  field: FieldNode,
  content: SignatureContent,
): Promise<void> {
  const { certificateName, signingTime } = content;
  const captionLines = [
    'Digitally signed by',
    certificateName,
    format(signingTime, 'yyyy-MM-dd HH:mm xxx'),
  ] as const;
  const font = await editor.fonts.selectFont(certificateName, 'sans');
  const handwriting = await prepareHandwriting(editor, content);
  writeAppearances(editor, field, (builder, contentBox) => {
    const padding = Math.min(contentBox.width, contentBox.height) * PADDING_FRACTION;
    const box = insetRect(contentBox, 2 * padding, padding);
    const { markBox, caption } = layOutSignature({
      box,
      markAspectRatio: handwriting.aspectRatio,
      captionLines,
      font,
    });
    handwriting.drawContent(builder, markBox);
    builder.drawText(font, caption, INK_COLOR);
  });
}
