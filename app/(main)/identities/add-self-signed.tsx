import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IDENTITY_ICONS } from '@/components/identities/identity-icons';
import { IdentityGuideLayout } from '@/components/identities/IdentityGuideLayout';
import { NewPasswordFields } from '@/components/identities/NewPasswordFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconText } from '@/components/ui/IconText';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS } from '@/components/ui/input-props';
import { Screen } from '@/components/ui/Screen';
import { useAccountContext } from '@/hooks/use-account-context';
import { useIdentityAddedHandler } from '@/hooks/identities/use-identity-added-handler';
import { useScreenCaptureGuard } from '@/hooks/use-screen-capture-guard';
import { useUser } from '@/hooks/use-session';
import { useSubmittableForm } from '@/hooks/use-submittable-form';
import { createSelfSignedIdentity } from '@/services/identities/software-identity';
import { selfSignedFormSchema } from '@/validation/identity.schema';

export default function AddSelfSignedRoute() {
  const { t } = useTranslation();
  const context = useAccountContext();
  const user = useUser();
  const handleIdentityAdded = useIdentityAddedHandler();
  const { submission, ...form } = useSubmittableForm(
    selfSignedFormSchema,
    { name: user.displayName, email: user.email, password: '', passwordConfirmation: '' },
    async (values) => {
      await createSelfSignedIdentity(context, values);
      handleIdentityAdded();
    },
  );
  useScreenCaptureGuard();

  return (
    <IdentityGuideLayout type="selfSigned">
      <Screen
        title={t('identities.selfSigned.title')}
        footer={
          <>
            <ErrorBanner error={submission.error} />
            <Button
              label={t('identities.selfSigned.create')}
              isLoading={submission.isPending}
              onPress={submission.run}
            />
          </>
        }
      >
        <Banner
          title={t('identities.selfSigned.noticeTitle')}
          description={t('identities.selfSigned.noticeDescription')}
        />
        <Card>
          <FormTextField
            control={form.control}
            name="name"
            label={t('identities.selfSigned.nameLabel')}
            {...NAME_INPUT_PROPS}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('email')}
          />
          <FormTextField
            control={form.control}
            name="email"
            label={t('identities.selfSigned.emailLabel')}
            {...EMAIL_INPUT_PROPS}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormProvider {...form}>
            <NewPasswordFields onSubmit={submission.run} />
          </FormProvider>
          <IconText icon={IDENTITY_ICONS.selfSigned} text={t('identities.selfSigned.specification')} />
        </Card>
      </Screen>
    </IdentityGuideLayout>
  );
}
