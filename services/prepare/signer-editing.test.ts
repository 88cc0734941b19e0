import { buildField, buildLayout } from '@/dev/testing/layout-builders';
import type { DraftLayout } from '@/services/packages/draft-layout';

import { addSigner, moveSigner, removeSigner } from './signer-editing';

const LAYOUT = buildLayout(
  [buildField('placed', { isNew: true, signerId: 'alex' }), buildField('own', { signerId: 'alex' })],
  ['dana', 'alex', 'sam'],
);

function describeOrder({ signers }: DraftLayout): string[] {
  return signers.map(({ id, order }) => `${order} ${id}`);
}

describe('addSigner', () => {
  it('adds the signer last', () => {
    const layout = addSigner(LAYOUT, 'kai', { name: 'Kai', email: 'kai@example.gov' });

    expect(describeOrder(layout).at(-1)).toBe('4 kai');
  });
});

describe('moveSigner', () => {
  it('renumbers every signer', () => {
    expect(describeOrder(moveSigner(LAYOUT, 'dana', 2))).toEqual(['1 alex', '2 sam', '3 dana']);
  });

  it('changes nothing when the signer is already at targetIndex', () => {
    expect(moveSigner(LAYOUT, 'alex', 1)).toBe(LAYOUT);
  });
});

describe('removeSigner', () => {
  it('closes the gap in the order', () => {
    expect(describeOrder(removeSigner(LAYOUT, 'alex'))).toEqual(['1 dana', '2 sam']);
  });

  it('deletes placed fields and unassigns those of the form', () => {
    expect(removeSigner(LAYOUT, 'alex').fields).toEqual([buildField('own')]);
  });

  it('keeps the only signer', () => {
    const layout = buildLayout([], ['dana']);

    expect(removeSigner(layout, 'dana')).toBe(layout);
  });
});
