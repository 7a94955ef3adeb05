import { type ReactNode, useEffect, useRef } from 'react';

import { LoadingState } from '#ui/empty-state.tsx';

import { SystemPdfViewer } from './system-pdf-viewer.tsx';
import type { PreviewProps } from './types.ts';
import { useDownload } from './use-download.ts';

const FULL_SIZE_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;
const CENTERED_STYLE = { margin: 'auto', width: 'min(90%, 480px)' } as const;

export function MediaPreview({ attachment, uri, onError }: PreviewProps): ReactNode {
  const props = { 'aria-label': attachment.name, src: uri, controls: true, preload: 'metadata', onError };

  return attachment.mime.startsWith('audio/') ? (
    <audio {...props} style={CENTERED_STYLE} />
  ) : (
    <video {...props} style={FULL_SIZE_STYLE} />
  );
}

/** The fixed type sends the bytes to the PDF viewer, so an HTML file that claims to be a PDF cannot run as a page. */
async function readPdf(response: Response): Promise<Blob> {
  return new Blob([await response.blob()], { type: 'application/pdf' });
}

function EmbeddedPdfViewer(props: PreviewProps): ReactNode {
  const pdf = useDownload(props, readPdf);
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    if (!pdf || !frameRef.current) return undefined;

    const url = URL.createObjectURL(pdf);
    frameRef.current.src = url;
    return () => URL.revokeObjectURL(url);
  }, [pdf]);

  return pdf ? (
    <iframe ref={frameRef} title={props.attachment.name} style={FULL_SIZE_STYLE} />
  ) : (
    <LoadingState />
  );
}

export const PdfPreview = navigator.pdfViewerEnabled ? EmbeddedPdfViewer : SystemPdfViewer;
