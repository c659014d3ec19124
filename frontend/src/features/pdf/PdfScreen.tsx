import type { ReactNode } from 'react';

export function PdfScreen(_props: { id: string }): ReactNode {
  return null;
}
