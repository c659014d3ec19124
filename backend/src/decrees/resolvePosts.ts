import { parseCancellation } from './cancellation';
import type { DecreeRow } from './decreeTable';
import { isSameOffice, type Office, type OfficeIndex, resolvePost } from './offices';
import { RowProblem } from './rowProblem';

export interface Cancellation {
  office: Office | null;
  decreeNumber: string;
  decreeDate: string;
}

/** An office is null where the post is not a posting. */
export interface RowPosts {
  previousOffice: Office | null;
  newOffice: Office | null;
  cancellation: Cancellation | null;
  /** False for a row that only cancels an earlier appointment. */
  isAppointment: boolean;
}

/** `otherPosts` holds the cells that the editor has confirmed are not postings. */
export function resolvePosts(index: OfficeIndex, row: DecreeRow, otherPosts: string[]): RowPosts {
  function resolveOffice(post: string, columnName: string): Office | null {
    if (post === '') throw new RowProblem(`The ${columnName} is empty`, ['Fill in the cell']);
    const resolution = resolvePost(index, post);
    if (resolution.kind === 'office') return resolution.office;
    if (resolution.kind === 'other' || otherPosts.includes(post)) return null;
    if (resolution.kind === 'centralDistrict') {
      throw new RowProblem(`The ${columnName} "${post}" names a central district, which has no district governor`, [
        'Correct the cell',
      ]);
    }
    throw new RowProblem(`The ${columnName} "${post}" does not identify one office`, [
      ...resolution.suggestions.map((label) => `Change it to "${label}"`),
      `--other-post "${post}" if it is not a governor, deputy governor or district governor post`,
    ]);
  }

  const clause = parseCancellation(row.previousPost);
  if (!clause && /[iİ]ptal/iu.test(row.previousPost + row.newPost)) {
    throw new RowProblem('The cancellation is not in a known form', [
      'Write the previous post as "<post> iken, <dd/mm/yyyy> tarihli ve <number> sayılı Karar ile <post> atanmasına dair hüküm iptal edilmiştir."',
    ]);
  }
  // A cancellation is printed across both post columns, so a spreadsheet can repeat it in the second.
  const isAppointment = !clause || (row.newPost !== '' && row.newPost !== row.previousPost);
  const previousOffice = resolveOffice(clause?.heldPost ?? row.previousPost, 'previous post');
  const newOffice = isAppointment ? resolveOffice(row.newPost, 'new post') : null;
  if (newOffice && isSameOffice(newOffice, previousOffice)) {
    throw new RowProblem(`The previous and the new post are both ${newOffice.label}`, ['Correct one of the cells']);
  }
  const cancellation = clause && {
    office: resolveOffice(clause.cancelledPost, 'cancelled post'),
    decreeNumber: clause.decreeNumber,
    decreeDate: clause.decreeDate,
  };
  return { previousOffice, newOffice, cancellation, isAppointment };
}
