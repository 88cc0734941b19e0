import { monthsInYear } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { Plan } from '@/types/billing.type';

/** For example "$99.00" and "per year". */
export function usePlanPrice({ priceCents, currency, periodMonths }: Plan): {
  price: string;
  period: string;
} {
  const { t, i18n } = useTranslation();
  return {
    price: new Intl.NumberFormat(i18n.language, { style: 'currency', currency }).format(priceCents / 100),
    period:
      periodMonths === monthsInYear
        ? t('billing.plans.annualPeriod')
        : t('billing.plans.period', { count: periodMonths }),
  };
}
