import { useEffect, useState, type ReactNode } from 'react';
import { openInSystemViewer } from '../../services/documents/viewing';
import { showErrorToast } from '../../stores/toast';
import { SystemViewerCard, type ViewerProps } from './SystemViewerCard';

/** Opens the system's viewer once by itself, and again on request. */
export function PdfViewer(props: ViewerProps): ReactNode {
  const [initialFile] = useState(props.file);
  useEffect(() => {
    openInSystemViewer(initialFile).catch(showErrorToast);
  }, [initialFile]);
  return <SystemViewerCard {...props} />;
}
