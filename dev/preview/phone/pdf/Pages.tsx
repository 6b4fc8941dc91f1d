import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerSrc from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { PdfViewProps } from '../../../../app/src/services/pdf';
import './pages.css';

GlobalWorkerOptions.workerSrc = workerSrc;

const zoom = 2;

async function drawPage(
  pdf: PDFDocumentProxy,
  number: number,
  frame: { width: number; height: number },
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(number);
  const { width, height } = page.getViewport({ scale: 1 });
  const fit = Math.min(frame.width / width, frame.height / height);
  const viewport = page.getViewport({ scale: fit * zoom * devicePixelRatio });
  const canvas = document.createElement('canvas');
  [canvas.width, canvas.height] = [viewport.width, viewport.height];
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

/** Stands in for the phone's PDF view. A double click takes the place of a pinch. */
export default function Pages({ uri, preview, ...view }: PdfViewProps): ReactElement {
  const pages = useRef<HTMLDivElement>(null);
  const [zoomed, setZoomed] = useState(false);
  const onLoad = useEffectEvent(view.onLoad);
  const onError = useEffectEvent(view.onError);

  useEffect(() => {
    const [holder, task] = [pages.current!, getDocument({ url: uri })];
    async function draw(): Promise<void> {
      const pdf = await task.promise;
      const frame = {
        width: holder.clientWidth || innerWidth,
        height: (preview && holder.clientHeight) || Infinity,
      };
      for (let number = 1; number <= (preview ? 1 : pdf.numPages); number++) {
        holder.append(await drawPage(pdf, number, frame));
      }
      onLoad(pdf.numPages);
    }
    draw().catch(() => task.destroyed || onError());
    return () => {
      void task.destroy();
      holder.replaceChildren();
    };
  }, [preview, uri]);

  return (
    <div
      ref={pages}
      className="pdf-pages"
      data-fit={preview ? 'page' : zoomed ? 'zoomed' : 'width'}
      onDoubleClick={() => setZoomed(!zoomed)}
      onScroll={({ currentTarget: { scrollTop, scrollHeight, clientHeight, children } }) => {
        const progress = scrollTop / Math.max(1, scrollHeight - clientHeight);
        view.onPage?.(1 + Math.round(progress * (children.length - 1)));
      }}
    />
  );
}
