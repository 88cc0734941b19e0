import Lock from 'lucide-react-native/icons/lock';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import { PackageSummaryRow } from '@/components/sign/PackageSummaryRow';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { IconText } from '@/components/ui/IconText';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/spacing';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { usePackageExport } from '@/hooks/send/use-package-export';
import { type SendResult, useSendForm } from '@/hooks/send/use-send-form';
import type { PackageRecord } from '@/types/package.type';
import { MAX_MESSAGE_LENGTH } from '@/validation/send.schema';

import { ExportSheet } from './ExportSheet';
import { RecipientList } from './RecipientList';
import { RouteOptions } from './RouteOptions';
import { SendFooter } from './SendFooter';

interface SendFormScreenProps {
  record: PackageRecord;
  onFinish: (result: SendResult) => void;
}

export function SendFormScreen({ record, onFinish }: SendFormScreenProps) {
  const { t } = useTranslation();
  const { control, formState, submission, routeSelection } = useSendForm(record, onFinish);
  const selection = useController({
    control,
    name: 'selectedEmails',
    rules: { deps: 'otherAddresses' },
  }).field;
  const packageExport = usePackageExport();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasTypedText =
    Boolean(formState.dirtyFields.message) || Boolean(formState.dirtyFields.otherAddresses);
  const hasAddressError = formState.errors.otherAddresses !== undefined;
  const { leaveScreen, dialogProps } = useDiscardGuard(hasTypedText);

  /** An error makes the field taller, and may appear below the visible part of the form. */
  function revealAddressError({ nativeEvent }: LayoutChangeEvent): void {
    if (hasAddressError) scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.lg });
  }

  return (
    <Screen
      title={t('send.title')}
      onLeadingPress={leaveScreen}
      actions={
        <HeaderButton
          label={t('export.title')}
          isDisabled={packageExport.isPending}
          onPress={() => packageExport.start(record.id)}
        />
      }
      footer={<SendFooter routeSelection={routeSelection} submission={submission} />}
      scrollViewRef={scrollViewRef}
    >
      {record.isModified && (
        <Banner tone="error" title={t('send.modified.title')} description={t('send.modified.description')} />
      )}
      <Card variant="rows">
        <PackageSummaryRow record={record} />
      </Card>
      {!record.isPrepared && <IconText icon={Lock} text={t('send.draftNotice')} />}
      <SectionTitle title={t('send.recipients')} />
      <RecipientList
        record={record}
        selectedEmails={selection.value}
        onSelectionChange={selection.onChange}
      />
      <View onLayout={revealAddressError}>
        <FormTextField
          control={control}
          name="otherAddresses"
          label={t('send.otherAddresses')}
          placeholder={t('send.otherAddressesPlaceholder')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </View>
      <SectionTitle title={t('send.routeTitle')} />
      <RouteOptions {...routeSelection} />
      <FormTextField
        control={control}
        name="message"
        label={t('send.note')}
        placeholder={t('send.notePlaceholder')}
        maxLength={MAX_MESSAGE_LENGTH}
        multiline
      />
      <ExportSheet packageExport={packageExport} />
      <Dialog
        {...dialogProps}
        title={t('send.discard.title')}
        description={t('send.discard.description')}
        confirmLabel={t('send.discard.confirm')}
      />
    </Screen>
  );
}
