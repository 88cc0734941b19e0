import { AnnotationMode, getDocument, type PDFDocumentLoadingTask } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Registers the worker's code as a global, so that pdf.js needs no worker URL.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { type ComponentType, useEffect, useEffectEvent, useRef } from 'react';

import type { PageViewerProps } from '@/types/page-viewer.type';

const MAX_OPEN_DOCUMENT_COUNT = 24;

/** Returns a function that opens a document once, and closes the least recently used one when full. */
function createDocumentCache(): (bytes: Uint8Array) => PDFDocumentLoadingTask {
  const loadingTasks = new Map<Uint8Array, PDFDocumentLoadingTask>();
  return (bytes) => {
    // pdf.js takes ownership of the buffer that it is given.
    const loadingTask = loadingTasks.get(bytes) ?? getDocument({ data: bytes.slice(), verbosity: 0 });
    loadingTasks.delete(bytes);
    loadingTasks.set(bytes, loadingTask);
    for (const [staleBytes, staleTask] of [...loadingTasks].slice(0, -MAX_OPEN_DOCUMENT_COUNT)) {
      loadingTasks.delete(staleBytes);
      void staleTask.destroy();
    }
    return loadingTask;
  };
}

/** `readUri` must return the same array until the file changes. */
export function createPdfJsPageViewer(readUri: (uri: string) => Uint8Array): ComponentType<PageViewerProps> {
  const openDocument = createDocumentCache();

  async function renderPage(uri: string, pageIndex: number, width: number, signal: AbortSignal) {
    const pdfDocument = await openDocument(readUri(uri)).promise;
    const page = await pdfDocument.getPage(pageIndex + 1);
    signal.throwIfAborted();

    const viewport = page.getViewport({
      scale: (width * devicePixelRatio) / page.getViewport({ scale: 1 }).width,
    });
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(viewport.width);
    canvas.height = Math.round(viewport.height);
    canvas.style.cssText = 'display: block; width: 100%; height: 100%';
    const renderTask = page.render({ canvas, viewport, annotationMode: AnnotationMode.ENABLE });
    signal.addEventListener('abort', () => renderTask.cancel());
    await renderTask.promise;
    return canvas;
  }

  return function PdfJsPageViewer({ uri, pageIndex, width, height, onLoad, onError }: PageViewerProps) {
    const containerRef = useRef<HTMLDivElement>(null);
    const showCanvas = useEffectEvent((canvas: HTMLCanvasElement) => {
      containerRef.current?.replaceChildren(canvas);
      onLoad?.();
    });
    const reportError = useEffectEvent((error: unknown) => onError?.(error));

    useEffect(() => {
      const controller = new AbortController();
      renderPage(uri, pageIndex, width, controller.signal).then(
        (canvas) => showCanvas(canvas),
        (error: unknown) => {
          if (!controller.signal.aborted) reportError(error);
        },
      );
      return () => controller.abort();
    }, [uri, pageIndex, width]);

    return <div ref={containerRef} style={{ width, height }} />;
  };
}
