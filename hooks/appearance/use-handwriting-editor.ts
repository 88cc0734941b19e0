import { useCallback, useMemo, useState } from 'react';

import { useAppContext } from '@/hooks/use-app-context';
import { useAsyncValue } from '@/hooks/use-async-value';
import { createDrawnMark } from '@/services/appearance/drawn-mark';
import { suggestInitials } from '@/services/appearance/initials';
import { createTypedMark, findMissingCharacters, loadStyleFont } from '@/services/appearance/typed-mark';
import {
  type Handwriting,
  type MarkType,
  type Stroke,
  TYPED_STYLES,
} from '@/types/signature-appearance.type';

export interface HandwritingEditorOptions {
  markType: MarkType;
  signerName: string;
  initialKind: Handwriting['kind'];
  initialHandwriting?: Handwriting | null;
}

const NO_STROKES: Stroke[] = [];

function useDrawing({ initialHandwriting }: HandwritingEditorOptions) {
  // Every state is kept, so that Undo also reverts Clear.
  const [history, setHistory] = useState(
    initialHandwriting?.kind === 'drawn' ? [initialHandwriting.strokes] : [],
  );
  const strokes = history.at(-1) ?? NO_STROKES;
  const mark = useMemo(() => createDrawnMark(strokes), [strokes]);
  const handwriting: Handwriting | null = mark && { kind: 'drawn', strokes, mark };

  return {
    strokes,
    handwriting,
    canUndo: history.length > 0,
    addStroke: (stroke: Stroke) => setHistory((states) => [...states, [...(states.at(-1) ?? []), stroke]]),
    clearStrokes: () => setHistory((states) => [...states, []]),
    undoEdit: () => setHistory((states) => states.slice(0, -1)),
  };
}

function useTyping(
  { markType, signerName, initialHandwriting }: HandwritingEditorOptions,
  isEnabled: boolean,
) {
  const context = useAppContext();
  const initial = initialHandwriting?.kind === 'typed' ? initialHandwriting : undefined;
  const [text, setText] = useState(
    initial?.text ?? (markType === 'initials' ? suggestInitials(signerName) : signerName),
  );
  const [selectedStyle, selectStyle] = useState(initial?.style ?? TYPED_STYLES[0]);

  const fonts = useAsyncValue(
    useCallback(async () => {
      if (!isEnabled) return [];
      return Promise.all(
        TYPED_STYLES.map(async (style) => ({ style, font: await loadStyleFont(context, style) })),
      );
    }, [context, isEnabled]),
  );
  const samples = useMemo(
    () => (fonts.value ?? []).map(({ style, font }) => ({ style, font, mark: createTypedMark(font, text) })),
    [fonts.value, text],
  );
  const sample = samples.find(({ style }) => style === selectedStyle);
  const missingCharacters = sample ? findMissingCharacters(sample.font, text) : [];
  const handwriting: Handwriting | null = sample?.mark
    ? { kind: 'typed', text: text.trim(), style: selectedStyle, mark: sample.mark }
    : null;

  return { text, setText, selectedStyle, selectStyle, fonts, samples, missingCharacters, handwriting };
}

export type Drawing = ReturnType<typeof useDrawing>;
export type Typing = ReturnType<typeof useTyping>;

/** Keeps both a drawing and a typed text, so that switching between them loses neither. */
export function useHandwritingEditor(options: HandwritingEditorOptions) {
  const [kind, setKind] = useState(options.initialKind);
  const drawing = useDrawing(options);
  const typing = useTyping(options, kind === 'typed');
  const { handwriting } = kind === 'drawn' ? drawing : typing;
  return { kind, setKind, drawing, typing, handwriting };
}
