import LockOpen from 'lucide-react-native/icons/lock-open';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import type { Certificate } from '@/core/pki/certificate.type';
import { useSubmittableForm } from '@/hooks/use-submittable-form';
import { newPasswordFormSchema } from '@/validation/identity.schema';

import { IDENTITY_ICONS } from './identity-icons';
import { NewPasswordFields } from './NewPasswordFields';

interface NewPasswordStepProps {
  certificate: Certificate;
  onSubmit: (password: string) => Promise<void>;
}

export function NewPasswordStep({ certificate, onSubmit }: NewPasswordStepProps) {
  const { t } = useTranslation();
  const { submission, ...form } = useSubmittableForm(
    newPasswordFormSchema,
    { password: '', passwordConfirmation: '' },
    ({ password }) => onSubmit(password),
  );

  return (
    <Screen
      title={t('identities.types.caIssued')}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <Button
            label={t('identities.file.import')}
            isLoading={submission.isPending}
            onPress={submission.run}
          />
        </>
      }
    >
      <Card variant="rows">
        <ListRow
          icon={IDENTITY_ICONS.caIssued}
          title={certificate.displayName}
          subtitle={certificate.issuerCommonName}
        />
      </Card>
      <Banner
        icon={LockOpen}
        title={t('identities.file.unprotectedTitle')}
        description={t('identities.file.unprotectedDescription')}
      />
      <Card>
        <FormProvider {...form}>
          <NewPasswordFields onSubmit={submission.run} />
        </FormProvider>
      </Card>
    </Screen>
  );
}
