import type { Plan } from '@/types/billing.type';

export function formatPrice({ priceCents, currency }: Pick<Plan, 'priceCents' | 'currency'>): string {
  return new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(priceCents / 100);
}
