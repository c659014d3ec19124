import type { ReactNode } from 'react';

export function DecreeMentionsSection(_props: { personId: string }): ReactNode {
  return null;
}
