import type { AccountContext } from '@/services/account-context';
import type { Handwriting, MarkType, TypedStyle } from '@/types/signature-appearance.type';

import { suggestInitials } from './initials';
import { createTypedMark, loadStyleFont } from './typed-mark';

/** Returns null when `text` cannot be set in `style`. */
export async function createTypedHandwriting(
  context: Pick<AccountContext, 'readFont'>,
  text: string,
  style: TypedStyle,
): Promise<Handwriting | null> {
  const mark = createTypedMark(await loadStyleFont(context, style), text);
  return mark && { kind: 'typed', text, style, mark };
}

/** A typed signature also supplies initials in its style, unless the user already has some. */
export async function saveHandwriting(
  context: Pick<AccountContext, 'readFont' | 'stores'>,
  markType: MarkType,
  handwriting: Handwriting,
): Promise<void> {
  const { appearance } = context.stores;
  if (markType === 'initials') return appearance.updateValue({ initials: handwriting });

  let { initials } = appearance.getValue();
  if (handwriting.kind === 'typed') {
    initials ??= await createTypedHandwriting(context, suggestInitials(handwriting.text), handwriting.style);
  }
  return appearance.updateValue({ signature: handwriting, initials });
}
