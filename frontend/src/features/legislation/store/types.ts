import type { LegalDocument } from '@salname/dataset/records/documents';

import type { Section } from '../parser/types';

export interface StoredText {
  firstBlockId: number;
  documentId: string;
  sha256: string;
  /** Of the stored version, which can be older than the document record's. */
  asOfDate: LegalDocument['textAsOfDate'];
  quality: LegalDocument['textQuality'];
  blockCount: number;
}

/** `label` and `title` have no footnote marks. */
export interface SectionSummary extends Pick<Section, 'kind' | 'label' | 'title' | 'origin'> {
  firstBlockIndex: number;
  blockCount: number;
}

export type BlockKind = 'heading' | 'paragraph' | 'footnote';

export interface Block {
  index: number;
  kind: BlockKind;
  /** A heading has its label and its title on separate lines. */
  text: string;
  section: SectionSummary;
}
