import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { openInSystemViewer } from '../../services/documents/viewing';
import { SystemViewerCard, type ViewerProps } from './SystemViewerCard';
import { ViewerFrame } from './ViewerFrame';

/** PDF open parameters: no thumbnail pane, and pages as wide as the frame. */
const OPEN_PARAMETERS = '#navpanes=0&view=FitH';

export function PdfViewer(props: ViewerProps): ReactNode {
  const { title, file, uri } = props;
  const openInNewTab = useAction(() => openInSystemViewer(file));
  // Some mobile browsers cannot embed a PDF.
  if (!navigator.pdfViewerEnabled) return <SystemViewerCard {...props} />;
  return (
    <ViewerFrame onOpenFullScreen={openInNewTab.run}>
      {/* A changed `src` would add an entry to the browser's history; a new frame does not. */}
      <iframe key={uri} title={title} src={uri + OPEN_PARAMETERS} style={{ flex: 1, border: 0 }} />
    </ViewerFrame>
  );
}
